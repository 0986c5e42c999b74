import type { SceneEntry } from '../../document/scenes';
import type { ProductionData } from '../productionData';

interface ScenePart {
  scene: SceneEntry;
  sceneData: Pick<ProductionData, 'shots' | 'coverageLines' | 'breakdownItems'>;
}

/** Lets a report visit every scene without searching all of `data` for each. */
export function splitByScene(data: ProductionData, scenes: readonly SceneEntry[]): ScenePart[] {
  const parts = scenes.map((scene): ScenePart => ({
    scene,
    sceneData: { shots: [], coverageLines: [], breakdownItems: [] },
  }));
  const dataBySceneId = new Map(parts.map(({ scene, sceneData }) => [scene.id, sceneData]));
  for (const shot of data.shots) dataBySceneId.get(shot.sceneId)?.shots.push(shot);
  for (const line of data.coverageLines) dataBySceneId.get(line.sceneId)?.coverageLines.push(line);
  for (const item of data.breakdownItems) {
    dataBySceneId.get(item.sceneId)?.breakdownItems.push(item);
  }
  return parts;
}
