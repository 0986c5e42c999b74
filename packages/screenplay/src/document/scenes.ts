import type { ScriptElement } from './element';
import type { Scene, ScriptDocument } from './scriptDocument';

/** A scene as it stands in the script, derived from its heading. */
export interface SceneEntry {
  /** The id of the heading element. */
  id: string;
  /** The locked number, or the position among the headings when numbers are not locked. */
  number: string;
  heading: ScriptElement;
  /** The element index of the heading. */
  startIndex: number;
  /** The element index after the scene's last element. */
  endIndex: number;
}

/** Lists the scenes in script order, omitted ones included. Text before the first is in none. */
export function listScenes({ script, elements, scenes }: ScriptDocument): SceneEntry[] {
  const lockedNumbers = new Map(scenes.map(scene => [scene.headingElementId, scene.lockedNumber]));
  const entries: SceneEntry[] = [];
  elements.forEach((heading, startIndex) => {
    if (heading.type !== 'heading') return;
    const previousEntry = entries.at(-1);
    if (previousEntry) previousEntry.endIndex = startIndex;
    const number = script.sceneNumbersLocked
      ? (lockedNumbers.get(heading.id) ?? '')
      : String(entries.length + 1);
    entries.push({ id: heading.id, number, heading, startIndex, endIndex: elements.length });
  });
  return entries;
}

/** Returns the scene that holds `elementIndex`, or undefined before the first heading. */
export function findSceneAtIndex(
  scenes: readonly SceneEntry[],
  elementIndex: number,
): SceneEntry | undefined {
  return scenes.find(scene => scene.startIndex <= elementIndex && elementIndex < scene.endIndex);
}

export function createSceneRecord(sceneId: string): Scene {
  return { headingElementId: sceneId, lockedNumber: null, notes: '', photoIds: [] };
}

/** Returns the stored record of `sceneId`, or an empty one when the scene has no data yet. */
export function getSceneRecord(document: ScriptDocument, sceneId: string): Scene {
  return (
    document.scenes.find(scene => scene.headingElementId === sceneId) ?? createSceneRecord(sceneId)
  );
}

export function collectHeadingIds(elements: readonly ScriptElement[]): Set<string> {
  return new Set(elements.filter(element => element.type === 'heading').map(({ id }) => id));
}

/** Lists the records that hold notes or photos and whose heading is no longer in the script. */
export function listUnattachedSceneRecords(document: ScriptDocument): Scene[] {
  const headingIds = collectHeadingIds(document.elements);
  return document.scenes.filter(
    scene =>
      !headingIds.has(scene.headingElementId) &&
      (scene.notes.trim() !== '' || scene.photoIds.length > 0),
  );
}
