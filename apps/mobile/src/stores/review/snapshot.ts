import hashString from '@emotion/hash';
import { replaceInvalidCharacters, type Snapshot } from '@fanoos/api-types';
import { hasRevisionStar, listScenes, type ScriptDocument } from '@fanoos/screenplay';
import { lruMemoize } from '@reduxjs/toolkit';
import stringifyStably from 'fast-json-stable-stringify';

/**
 * Builds what a reader may see: no title page, working notes or production data, and only the
 * photos in `photoIds`.
 */
export function buildSnapshot(
  document: ScriptDocument,
  photoIds: ReadonlySet<string> = new Set(),
): Snapshot {
  const { script } = document;
  const { language, bilingual, pageLayout } = script;
  const photoIdsByScene = new Map(
    document.scenes.map(scene => [scene.headingElementId, scene.photoIds]),
  );
  return {
    script: { title: replaceInvalidCharacters(script.title), language, bilingual, pageLayout },
    elements: document.elements.map(element => ({
      ...element,
      text: replaceInvalidCharacters(element.text),
      revisionMark: hasRevisionStar(element, script)
        ? (element.revisionMark ?? undefined)
        : undefined,
    })),
    scenes: listScenes(document).map(({ id, number }) => ({
      headingElementId: id,
      number,
      photoIds: (photoIdsByScene.get(id) ?? []).filter(photoId => photoIds.has(photoId)),
    })),
  };
}

/** Changes when the text or layout that a reader would see changes. */
export const getDraftFingerprint = lruMemoize((document: ScriptDocument): string =>
  hashString(stringifyStably(buildSnapshot(document))),
);
