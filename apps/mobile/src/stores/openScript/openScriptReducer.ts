import { EMPTY_UNDO_HISTORY, type ScriptBundle, type UndoHistory } from '@fanoos/screenplay';
import type { UnknownAction } from '@reduxjs/toolkit';

import { scriptDeleted } from '../library/librarySlice';
import {
  documentChanged,
  partsSaved,
  productionDataChanged,
  scriptAnalyzed,
  scriptOpened,
  type SavedParts,
} from './openScriptActions';
import { buildOutline, hasSameOutline, type Outline } from './outline';
import type { ScriptAnalysis } from './scriptAnalysis';

/** The script opened last. It stays in memory after the editor closes, with its undo history. */
export interface OpenScript {
  id: string;
  /** Its `updatedAt` and `lastPosition` are stale, so that typing leaves `script` unchanged. */
  bundle: ScriptBundle;
  updatedAt: string;
  history: UndoHistory;
  outline: Outline;
  analysis: ScriptAnalysis | null;
  saved: SavedParts;
}

function createOpenScript({ payload }: ReturnType<typeof scriptOpened>): OpenScript {
  const { bundle, position, isFallback } = payload;
  const savedBundle = isFallback ? { document: null, productionData: null } : bundle;
  return {
    id: bundle.document.script.id,
    bundle,
    updatedAt: bundle.document.script.updatedAt,
    history: EMPTY_UNDO_HISTORY,
    outline: buildOutline(bundle.document),
    analysis: null,
    saved: { ...savedBundle, position, recoveryCopy: bundle },
  };
}

/** `updatedAt` decides between a record and a recovery copy, so it grows even if the clock is set back. */
function advanceTimestamp(previousTimestamp: string, now: string): string {
  return new Date(Math.max(Date.parse(previousTimestamp) + 1, Date.parse(now))).toISOString();
}

/** A plain reducer: Immer would visit every element on every keystroke. */
export function openScriptReducer(
  state: OpenScript | null = null,
  action: UnknownAction,
): OpenScript | null {
  if (scriptOpened.match(action)) return createOpenScript(action);
  if (!state) return null;
  if (documentChanged.match(action)) {
    const { document, history } = action.payload;
    const updatedAt = advanceTimestamp(state.updatedAt, action.payload.updatedAt);
    const outline = hasSameOutline(state.bundle.document, document)
      ? state.outline
      : buildOutline(document);
    return { ...state, bundle: { ...state.bundle, document }, history, updatedAt, outline };
  }
  if (productionDataChanged.match(action)) {
    return { ...state, bundle: { ...state.bundle, productionData: action.payload } };
  }
  if (scriptAnalyzed.match(action)) return { ...state, analysis: action.payload };
  if (partsSaved.match(action) && action.payload.scriptId === state.id) {
    return { ...state, saved: { ...state.saved, ...action.payload.parts } };
  }
  if (scriptDeleted.match(action) && action.payload === state.id) return null;
  return state;
}
