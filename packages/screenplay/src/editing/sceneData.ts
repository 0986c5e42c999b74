import { collectHeadingIds, getSceneRecord, listUnattachedSceneRecords } from '../document/scenes';
import type { Scene, ScriptDocument } from '../document/scriptDocument';
import type { ProductionData } from '../production/productionData';

/** What remains of a scene whose heading is no longer in the script. */
export interface UnattachedSceneData {
  sceneId: string;
  lockedNumber: string | null;
  notes: string;
  photoIds: string[];
  shotCount: number;
  breakdownItemCount: number;
}

export function setSceneNotes(
  document: ScriptDocument,
  sceneId: string,
  notes: string,
): ScriptDocument {
  return updateSceneRecord(document, sceneId, { notes });
}

/** Adds `text` to the scene's notes as a new paragraph. */
function appendSceneNotes(document: ScriptDocument, sceneId: string, text: string): ScriptDocument {
  const paragraphs = [getSceneRecord(document, sceneId).notes.trimEnd(), text];
  return setSceneNotes(document, sceneId, paragraphs.filter(Boolean).join('\n\n'));
}

export function addScenePhotos(
  document: ScriptDocument,
  sceneId: string,
  addedPhotoIds: readonly string[],
): ScriptDocument {
  const photoIds = [...getSceneRecord(document, sceneId).photoIds, ...addedPhotoIds];
  return updateSceneRecord(document, sceneId, { photoIds });
}

export function removeScenePhoto(
  document: ScriptDocument,
  sceneId: string,
  photoId: string,
): ScriptDocument {
  const photoIds = getSceneRecord(document, sceneId).photoIds.filter(id => id !== photoId);
  return updateSceneRecord(document, sceneId, { photoIds });
}

export function listUnattachedSceneData(
  document: ScriptDocument,
  { shots, breakdownItems }: ProductionData,
): UnattachedSceneData[] {
  const headingIds = collectHeadingIds(document.elements);
  const sceneIds = new Set([
    ...listUnattachedSceneRecords(document).map(scene => scene.headingElementId),
    ...[...shots, ...breakdownItems].map(item => item.sceneId).filter(id => !headingIds.has(id)),
  ]);
  return [...sceneIds].map(sceneId => {
    const { headingElementId, ...sceneFields } = getSceneRecord(document, sceneId);
    return {
      ...sceneFields,
      sceneId,
      shotCount: shots.filter(shot => shot.sceneId === sceneId).length,
      breakdownItemCount: breakdownItems.filter(item => item.sceneId === sceneId).length,
    };
  });
}

/** Moves the notes and photos of `sourceSceneId` after those of `targetSceneId`. */
export function moveSceneRecordData(
  document: ScriptDocument,
  sourceSceneId: string,
  targetSceneId: string,
): ScriptDocument {
  const { notes, photoIds } = getSceneRecord(document, sourceSceneId);
  const cleared = updateSceneRecord(document, sourceSceneId, { notes: '', photoIds: [] });
  return addScenePhotos(appendSceneNotes(cleared, targetSceneId, notes), targetSceneId, photoIds);
}

/** Moves the shots, with their takes, the coverage lines and the breakdown of `sourceSceneId`. */
export function moveSceneProductionData(
  productionData: ProductionData,
  sourceSceneId: string,
  targetSceneId: string,
): ProductionData {
  function reassignScene<Item extends { sceneId: string }>(item: Item): Item {
    return item.sceneId === sourceSceneId ? { ...item, sceneId: targetSceneId } : item;
  }
  return {
    ...productionData,
    shots: productionData.shots.map(reassignScene),
    coverageLines: productionData.coverageLines.map(reassignScene),
    breakdownItems: productionData.breakdownItems.map(reassignScene),
  };
}

function updateSceneRecord(
  document: ScriptDocument,
  sceneId: string,
  fields: Partial<Pick<Scene, 'notes' | 'photoIds'>>,
): ScriptDocument {
  const records = new Map(document.scenes.map(scene => [scene.headingElementId, scene]));
  records.set(sceneId, { ...getSceneRecord(document, sceneId), ...fields });
  return { ...document, scenes: [...records.values()] };
}
