import {
  clampPosition,
  listScenes,
  type Pagination,
  type Position,
  type ProductionData,
  type SceneEntry,
  type Script,
  type ScriptBundle,
  type ScriptDocument,
  type ScriptElement,
} from '@fanoos/screenplay';
import { lruMemoize } from '@reduxjs/toolkit';

import type { AppState } from '../store';
import type { OpenScript } from './openScriptReducer';
import { getPagination } from './scriptAnalysis';

const getScenes = lruMemoize(listScenes);

/** Throws when no script is open. Screens of a script render only while one is. */
export function selectOpenScript(state: AppState): OpenScript {
  if (!state.openScript) throw new Error('state.openScript is null');
  return state.openScript;
}

/** Changes on every keystroke. */
export function selectDocument(state: AppState): ScriptDocument {
  return selectOpenScript(state).bundle.document;
}

export function selectScript(state: AppState): Script {
  return selectDocument(state).script;
}

export function selectProductionData(state: AppState): ProductionData {
  return selectOpenScript(state).bundle.productionData;
}

/** Exact, and so too slow for a component that is mounted during typing. */
export function selectPagination(state: AppState): Pagination {
  return getPagination(selectDocument(state));
}

export function selectScenes(state: AppState): SceneEntry[] {
  return getScenes(selectDocument(state));
}

export function selectElement(state: AppState, elementId: string): ScriptElement | undefined {
  const index = selectOpenScript(state).outline.elementIndexes.get(elementId);
  return index === undefined ? undefined : selectDocument(state).elements[index];
}

export function selectCaret(state: AppState): Position {
  const { elementId, end } = state.editor.selection;
  return clampPosition(selectDocument(state), { elementId, offset: end });
}

export function selectCaretIndex(state: AppState): number {
  return selectOpenScript(state).outline.elementIndexes.get(state.editor.selection.elementId) ?? 0;
}

export function selectCaretElement(state: AppState): ScriptElement {
  const element = selectDocument(state).elements[selectCaretIndex(state)];
  if (!element) throw new Error('elements is empty');
  return element;
}

/** Null while the caret is before the first heading. */
export function selectCaretSceneId(state: AppState): string | null {
  return selectOpenScript(state).outline.sceneIds[selectCaretIndex(state)] ?? null;
}

export function selectSceneNumber(state: AppState, sceneId: string | null): string | undefined {
  return sceneId === null ? undefined : selectOpenScript(state).outline.sceneNumbers.get(sceneId);
}

/** Builds the script as it is saved and exported. Each call returns a new object. */
export function getScriptSnapshot(state: AppState): ScriptBundle {
  const { bundle, updatedAt } = selectOpenScript(state);
  const script = { ...bundle.document.script, updatedAt, lastPosition: selectCaret(state) };
  return { ...bundle, document: { ...bundle.document, script } };
}
