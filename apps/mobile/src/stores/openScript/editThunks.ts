import {
  clampPosition,
  EditLimitError,
  reconcileSceneNumbers,
  recordEdit,
  redoEdit,
  undoEdit,
  type EditResult,
  type Position,
  type ProductionData,
  type Script,
  type ScriptDocument,
  type TextRange,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { showToast } from '../../services/toast';
import type { AppThunk } from '../store';
import { documentChanged, productionDataChanged } from './openScriptActions';
import { selectCaret, selectOpenScript, selectProductionData } from './openScriptSelectors';

/** A pure edit. One that returns only a document leaves the caret where it is. */
export type Edit = (
  document: ScriptDocument,
  caret: Position,
  createId: () => string,
) => ScriptDocument | EditResult;

interface EditOptions {
  /** Typing within one element is grouped for undo. Typing that leaves it moves the focus. */
  isTyping?: boolean;
}

function toSelection(document: ScriptDocument, caret: Position): TextRange {
  const { elementId, offset } = clampPosition(document, caret);
  return { elementId, start: offset, end: offset };
}

function applyEdit(edit: Edit, { isTyping = false }: EditOptions): AppThunk {
  return (dispatch, getState, { clock, createId }) => {
    const { bundle, history } = selectOpenScript(getState());
    const oldDocument = bundle.document;
    const oldCaret = selectCaret(getState());
    const outcome = edit(oldDocument, oldCaret, createId);
    const result = 'caret' in outcome ? outcome : { document: outcome, caret: oldCaret };
    if (result.document === oldDocument) return;

    const now = clock.getNow();
    const document = reconcileSceneNumbers(oldDocument, result.document, { createId });
    const isKeystroke =
      isTyping &&
      result.caret.elementId === oldCaret.elementId &&
      document.elements.length === oldDocument.elements.length;
    const keystroke = isKeystroke
      ? { elementId: oldCaret.elementId, time: now.getTime() }
      : undefined;
    const oldSnapshot = { elements: oldDocument.elements, caret: oldCaret };
    const changesElements = document.elements !== oldDocument.elements;
    dispatch(
      documentChanged({
        document,
        history: changesElements ? recordEdit(history, oldSnapshot, keystroke) : history,
        updatedAt: now.toISOString(),
        selection: toSelection(document, result.caret),
        takesFocus: isTyping && !isKeystroke,
      }),
    );
  };
}

/**
 * Applies `edit` to the open script, as one undo step when it changes the elements. Returns false,
 * with a toast, when the edit would pass a limit.
 */
export function editDocument(edit: Edit, options: EditOptions = {}): AppThunk<boolean> {
  return dispatch => {
    try {
      dispatch(applyEdit(edit, options));
      return true;
    } catch (error) {
      if (!(error instanceof EditLimitError)) throw error;
      const message = i18n.t(`editor:limits.${error.limit}`, { maximum: error.maximum });
      showToast({ tone: 'error', message });
      return false;
    }
  };
}

export function editScript(fields: Partial<Script>): AppThunk<boolean> {
  return editDocument(document => ({ ...document, script: { ...document.script, ...fields } }));
}

/** Applies `edit` and saves at once. Resolves to false when the save failed and will be retried. */
export function editProductionData(
  edit: (productionData: ProductionData) => ProductionData,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { autosaver }) => {
    dispatch(productionDataChanged(edit(selectProductionData(getState()))));
    return autosaver.saveNow();
  };
}

function stepThroughHistory(step: typeof undoEdit): AppThunk {
  return (dispatch, getState, { clock, createId }) => {
    const state = getState();
    const { bundle, history } = selectOpenScript(state);
    const result = step(history, { elements: bundle.document.elements, caret: selectCaret(state) });
    if (!result) return;
    const restored = { ...bundle.document, elements: result.snapshot.elements };
    const document = reconcileSceneNumbers(bundle.document, restored, {
      createId,
      isUndoOrRedo: true,
    });
    dispatch(
      documentChanged({
        document,
        history: result.history,
        updatedAt: clock.getNow().toISOString(),
        selection: toSelection(document, result.snapshot.caret),
        takesFocus: state.editor.mode === 'writing',
      }),
    );
  };
}

export function undoLastEdit(): AppThunk {
  return stepThroughHistory(undoEdit);
}

export function redoLastEdit(): AppThunk {
  return stepThroughHistory(redoEdit);
}

/** Confirms the last edit. The toast's Undo does nothing once another edit has followed. */
export function showUndoToast(message: string): AppThunk {
  return (dispatch, getState) => {
    const { history } = selectOpenScript(getState());
    const onPress = (): void => {
      if (getState().openScript?.history === history) dispatch(undoLastEdit());
    };
    showToast({ tone: 'success', message, action: { label: i18n.t('actions.undo'), onPress } });
  };
}
