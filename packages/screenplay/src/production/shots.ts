import { toLetterLabel } from '../document/letterSequence';
import type { SceneEntry } from '../document/scenes';
import type { ProductionData, Shot } from './productionData';
import { upsertRecord } from './records';

/** Slates skip I and O, which read as 1 and 0. */
const SLATE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

export function listSceneShots(data: Pick<ProductionData, 'shots'>, sceneId: string): Shot[] {
  return data.shots.filter(shot => shot.sceneId === sceneId);
}

/** Returns the first code of the sequence 12, 12A, 12B that no shot of the scene has. */
export function getNextShotCode(
  data: ProductionData,
  scene: Pick<SceneEntry, 'id' | 'number'>,
): string {
  const usedCodes = new Set(listSceneShots(data, scene.id).map(shot => shot.code.toUpperCase()));
  let code = scene.number;
  for (let index = 0; usedCodes.has(code.toUpperCase()); index += 1) {
    code = scene.number + toLetterLabel(index, SLATE_ALPHABET);
  }
  return code;
}

/** Returns the scene's next shot, not yet saved, on the camera of the shot added last. */
export function createShot(
  data: ProductionData,
  scene: Pick<SceneEntry, 'id' | 'number'>,
  fields: Pick<Shot, 'id' | 'shootDate'>,
): Shot {
  return {
    ...fields,
    sceneId: scene.id,
    code: getNextShotCode(data, scene),
    camera: data.shots.at(-1)?.camera ?? '',
    lens: '',
    description: '',
    preferredTakeId: null,
  };
}

export function saveShot(data: ProductionData, shot: Shot): ProductionData {
  return { ...data, shots: upsertRecord(data.shots, shot) };
}

/** Deletes a shot with its takes and its coverage lines. */
export function deleteShot(data: ProductionData, shotId: string): ProductionData {
  return {
    ...data,
    shots: data.shots.filter(shot => shot.id !== shotId),
    takes: data.takes.filter(take => take.shotId !== shotId),
    coverageLines: data.coverageLines.filter(line => line.shotId !== shotId),
  };
}
