import { listScenes, type Scene, type ScriptDocument } from '@fanoos/screenplay';

/** The order of a script's elements and scenes. Typing leaves it, and so the row list, unchanged. */
export interface Outline {
  elementIds: string[];
  elementIndexes: Map<string, number>;
  /** By element index; null before the first heading. */
  sceneIds: (string | null)[];
  sceneNumbers: Map<string, string>;
}

export function buildOutline(document: ScriptDocument): Outline {
  const elementIds = document.elements.map(element => element.id);
  const scenes = listScenes(document);
  const sceneIds = new Array<string | null>(elementIds.length).fill(null);
  for (const scene of scenes) sceneIds.fill(scene.id, scene.startIndex, scene.endIndex);
  return {
    elementIds,
    elementIndexes: new Map(elementIds.map((id, index) => [id, index])),
    sceneIds,
    sceneNumbers: new Map(scenes.map(scene => [scene.id, scene.number])),
  };
}

function hasSameLockedNumbers(first: readonly Scene[], second: readonly Scene[]): boolean {
  if (first === second) return true;
  return (
    first.length === second.length &&
    first.every((scene, index) => scene.lockedNumber === second[index]?.lockedNumber)
  );
}

export function hasSameOutline(first: ScriptDocument, second: ScriptDocument): boolean {
  return (
    hasSameLockedNumbers(first.scenes, second.scenes) &&
    first.script.sceneNumbersLocked === second.script.sceneNumbersLocked &&
    first.elements.length === second.elements.length &&
    first.elements.every((element, index) => {
      const other = second.elements[index];
      return element === other || (element.id === other?.id && element.type === other.type);
    })
  );
}
