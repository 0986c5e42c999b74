import { getDisplayText } from '../document/display';
import { getSceneRecord, listScenes } from '../document/scenes';
import type { FrameRate, Revision } from '../document/script';
import type { ScriptDocument } from '../document/scriptDocument';
import type { SceneExtent } from '../pagination/sceneExtents';
import type { ProductionData, ShootDay, Shot, Take } from './productionData';
import { getShootDay } from './shootDays';
import { formatTimecode, getTakeFrameCount } from './timecode';

export interface DailyLogTake extends Take {
  preferred: boolean;
  /** As timecode; null unless the take has both of its timecodes. */
  duration: string | null;
}

export interface DailyLogShot extends Shot {
  takes: DailyLogTake[];
}

/** A scene whose heading was removed has a null `heading`, and a `number` only if it was locked. */
export interface DailyLogScene {
  id: string;
  number: string;
  heading: string | null;
  eighths: number;
  shots: DailyLogShot[];
}

export interface DailyLogTotals {
  sceneCount: number;
  eighths: number;
  setupCount: number;
  takeCount: number;
  cameraRolls: string[];
  soundRolls: string[];
}

export interface DailyLog extends ShootDay {
  title: string;
  frameRate: FrameRate;
  /** The latest revision issued by that date. */
  revision: Revision | null;
  scenes: DailyLogScene[];
  totals: DailyLogTotals;
}

/** Gathers the shots dated `date` or with takes on it, grouped by scene in shooting order. */
export function buildDailyLog(
  document: ScriptDocument,
  data: Pick<ProductionData, 'shootDays' | 'shots' | 'takes'>,
  date: string,
  sceneExtents: ReadonlyMap<string, SceneExtent>,
): DailyLog {
  const { title, frameRate, revisions } = document.script;
  const scriptScenes = new Map(listScenes(document).map(scene => [scene.id, scene]));

  function createLogScene(id: string): DailyLogScene {
    const scene = scriptScenes.get(id);
    return {
      id,
      number: scene?.number ?? getSceneRecord(document, id).lockedNumber ?? '',
      heading: scene ? getDisplayText(scene.heading) : null,
      eighths: sceneExtents.get(id)?.eighths ?? 0,
      shots: [],
    };
  }

  const logScenes = new Map<string, DailyLogScene>();
  for (const shot of listDayShots(data, date, frameRate)) {
    const logScene = logScenes.get(shot.sceneId) ?? createLogScene(shot.sceneId);
    logScene.shots.push(shot);
    logScenes.set(shot.sceneId, logScene);
  }
  const scenes = [...logScenes.values()];
  const revision = revisions.findLast(candidate => candidate.date <= date) ?? null;
  return {
    ...getShootDay(data, date),
    title,
    frameRate,
    revision,
    scenes,
    totals: sumTotals(scenes),
  };
}

/** Shots are ordered by their first take of the day; those without one come last. */
function listDayShots(
  data: Pick<ProductionData, 'shots' | 'takes'>,
  date: string,
  frameRate: FrameRate,
): DailyLogShot[] {
  const shotsById = new Map(data.shots.map(shot => [shot.id, shot]));
  const dayTakes = data.takes
    .filter(take => take.shootDate === date)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const logShots = new Map<string, DailyLogShot>();

  for (const take of dayTakes) {
    const shot = shotsById.get(take.shotId);
    if (!shot) continue;
    const logShot = logShots.get(shot.id) ?? { ...shot, takes: [] };
    const frameCount = getTakeFrameCount(take, frameRate);
    const duration = frameCount === null ? null : formatTimecode(frameCount, frameRate);
    logShot.takes.push({ ...take, duration, preferred: shot.preferredTakeId === take.id });
    logShots.set(shot.id, logShot);
  }
  const shotsWithoutTakes = data.shots.filter(
    shot => shot.shootDate === date && !logShots.has(shot.id),
  );
  return [...logShots.values(), ...shotsWithoutTakes.map(shot => ({ ...shot, takes: [] }))];
}

function hasTakes(shot: DailyLogShot): boolean {
  return shot.takes.length > 0;
}

/** A shot that was planned for the day and has no take is listed, but not counted as work done. */
function sumTotals(listedScenes: readonly DailyLogScene[]): DailyLogTotals {
  const scenes = listedScenes.filter(scene => scene.shots.some(hasTakes));
  const shots = scenes.flatMap(scene => scene.shots).filter(hasTakes);
  const takes = shots.flatMap(shot => shot.takes);
  return {
    sceneCount: scenes.length,
    eighths: scenes.reduce((sum, scene) => sum + scene.eighths, 0),
    // Two cameras that share a code are one setup.
    setupCount: new Set(shots.map(shot => `${shot.sceneId} ${shot.code}`)).size,
    takeCount: takes.length,
    cameraRolls: [...new Set(takes.map(take => take.cameraRoll))].filter(Boolean),
    soundRolls: [...new Set(takes.map(take => take.soundRoll))].filter(Boolean),
  };
}
