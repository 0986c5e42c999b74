import type { PolishRequest } from '@fanoos/api-types';
import {
  compareWords,
  replaceTextRange,
  type EditResult,
  type Language,
  type ScriptDocument,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { showToast } from '../../services/toast';
import { callApi } from '../account/sessionThunks';
import { selectPassageRange } from '../editor/editorSelectors';
import { editDocument, showUndoToast } from '../openScript/editThunks';
import { selectCaretElement, selectElement } from '../openScript/openScriptSelectors';
import type { AppState, AppThunk } from '../store';

export type PolishMode = PolishRequest['mode'];

export interface Passage {
  elementId: string;
  /** The element's whole text when the passage was taken. */
  elementText: string;
  start: number;
  text: string;
  language: Language;
}

/** The selection, or else the caret's element, without the spaces that join it to its neighbours. */
export function getPassage(state: AppState): Passage {
  const range = selectPassageRange(state);
  const element = selectCaretElement(state);
  const selectedText = element.text.slice(range.start, range.end);
  const text = selectedText.trim();
  const start = range.start + selectedText.indexOf(text);
  return { elementId: element.id, elementText: element.text, start, text, language: element.lang };
}

export function requestProposal(
  { text, language }: Passage,
  mode: PolishMode,
): AppThunk<Promise<string>> {
  return callApi(async api => (await api.polishPassage({ text, mode, language })).text);
}

/** Replaces only the words that differ, so that the others keep their emphasis. */
function replaceChangedWords(
  document: ScriptDocument,
  passage: Passage,
  proposal: string,
): EditResult {
  const { elementId } = passage;
  let editedDocument = document;
  let offset = passage.start;
  for (const { kind, text } of compareWords(passage.text, proposal)) {
    if (kind === 'removed') {
      editedDocument = replaceTextRange(
        editedDocument,
        { elementId, start: offset, end: offset + text.length },
        '',
      ).document;
      continue;
    }
    if (kind === 'added') {
      editedDocument = replaceTextRange(
        editedDocument,
        { elementId, start: offset, end: offset },
        text,
      ).document;
    }
    offset += text.length;
  }
  return { document: editedDocument, caret: { elementId, offset } };
}

/** One undo step. Refuses, with a toast, when the passage's element has changed meanwhile. */
export function applyProposal(passage: Passage, proposal: string): AppThunk {
  return (dispatch, getState) => {
    const element = selectElement(getState(), passage.elementId);
    if (element?.text !== passage.elementText) {
      showToast({ tone: 'error', message: i18n.t('polish:passageChanged') });
      return;
    }
    if (dispatch(editDocument(document => replaceChangedWords(document, passage, proposal)))) {
      dispatch(showUndoToast(i18n.t('polish:applied')));
    }
  };
}
