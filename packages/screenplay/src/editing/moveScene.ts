import { listScenes } from '../document/scenes';
import type { ScriptDocument } from '../document/scriptDocument';
import { replaceElement } from './elementEdits';
import type { EditResult } from './positions';

/**
 * Moves a scene so that it stands at `targetIndex` of `listScenes`. Ids are kept, so its data and
 * its locked number follow it. Only its heading takes the revision star.
 */
export function moveScene(
  document: ScriptDocument,
  sceneId: string,
  targetIndex: number,
): EditResult {
  const scenes = listScenes(document);
  const scene = scenes.find(({ id }) => id === sceneId);
  const target = scenes[targetIndex];
  if (!scene) throw new RangeError(`sceneId ${sceneId} is not the id of a heading`);
  if (!target)
    throw new RangeError(`targetIndex ${targetIndex} is outside ${scenes.length} scenes`);
  const caret = { elementId: sceneId, offset: 0 };
  if (target === scene) return { document, caret };

  const movedElements = document.elements.slice(scene.startIndex, scene.endIndex);
  const otherElements = document.elements.toSpliced(scene.startIndex, movedElements.length);
  const insertionIndex =
    target.startIndex < scene.startIndex
      ? target.startIndex
      : target.endIndex - movedElements.length;
  const elements = otherElements
    .slice(0, insertionIndex)
    .concat(movedElements, otherElements.slice(insertionIndex));
  return {
    document: replaceElement({ ...document, elements }, insertionIndex, scene.heading),
    caret,
  };
}
