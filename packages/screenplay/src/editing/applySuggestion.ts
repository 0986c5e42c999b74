import type { Position } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import { setElementType } from './elementType';
import { insertParagraphBreak } from './enter';
import { setElementLanguage } from './formatting';
import type { EditResult } from './positions';
import type { Suggestion } from './suggestions';
import { changeElementText } from './typing';

/** Writes `suggestion` into the caret's element, for which `getSuggestions` returned it. */
export function applySuggestion(
  document: ScriptDocument,
  caret: Position,
  suggestion: Suggestion,
  createId: () => string,
): EditResult {
  const endCaret = { elementId: caret.elementId, offset: suggestion.text.length };
  const typed = changeElementText(document, caret, suggestion.text, createId);
  const result = setElementLanguage(typed.document, endCaret, suggestion.lang);
  if (suggestion.kind === 'setting') return setElementType(result.document, endCaret, 'heading');
  if (suggestion.kind !== 'speech') return result;
  const cue = setElementType(result.document, endCaret, 'character');
  return insertParagraphBreak(cue.document, endCaret, createId);
}
