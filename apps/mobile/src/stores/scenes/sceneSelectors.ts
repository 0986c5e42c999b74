import { listCharacters, listUnattachedSceneData, type Scene } from '@fanoos/screenplay';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectCaretSceneId,
  selectDocument,
  selectOpenScript,
  selectProductionData,
} from '../openScript/openScriptSelectors';
import type { AppState } from '../store';

/** The caret's scene, or the first scene while the caret is before it. Null without headings. */
export function selectCurrentSceneId(state: AppState): string | null {
  const [firstSceneId = null] = selectOpenScript(state).outline.sceneNumbers.keys();
  return selectCaretSceneId(state) ?? firstSceneId;
}

/** Undefined until the scene has data. */
export function selectSceneRecord(state: AppState, sceneId: string): Scene | undefined {
  return selectDocument(state).scenes.find(scene => scene.headingElementId === sceneId);
}

/** Reads only the scene's own elements. Each call returns a new list. */
export function selectSceneCast(state: AppState, sceneId: string): string[] {
  const { sceneIds } = selectOpenScript(state).outline;
  const { elements } = selectDocument(state);
  const sceneElements = elements.slice(
    sceneIds.indexOf(sceneId),
    sceneIds.lastIndexOf(sceneId) + 1,
  );
  return listCharacters(sceneElements).map(character => character.name);
}

export const selectUnattachedSceneData = createSelector(
  [selectDocument, selectProductionData],
  listUnattachedSceneData,
);
