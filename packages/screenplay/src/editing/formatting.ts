import type { EmphasisStyle, Position } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import type { Language } from '../languages/language';
import { replaceElement } from './elementEdits';
import { setEmphasisRanges } from './elementText';
import { coversEmphasisRange, subtractEmphasisRange } from './emphasisRanges';
import { locateElement, type EditResult, type TextRange } from './positions';

export function setElementLanguage(
  document: ScriptDocument,
  caret: Position,
  lang: Language,
): EditResult {
  const { element, index } = locateElement(document, caret.elementId);
  if (element.lang === lang) return { document, caret };
  return { document: replaceElement(document, index, { ...element, lang }), caret };
}

/** Removes `style` from the range when all of it has the style, and applies it otherwise. */
export function toggleEmphasis(
  document: ScriptDocument,
  range: TextRange,
  style: EmphasisStyle,
): EditResult {
  const { element, index } = locateElement(document, range.elementId);
  const target = { style, start: range.start, end: Math.min(range.end, element.text.length) };
  const caret = { elementId: element.id, offset: target.end };
  if (target.start >= target.end) return { document, caret };

  const ranges = element.emphasisRanges ?? [];
  const toggledRanges = coversEmphasisRange(ranges, target)
    ? subtractEmphasisRange(ranges, target)
    : [...ranges, target];
  return {
    document: replaceElement(document, index, setEmphasisRanges(element, toggledRanges)),
    caret,
  };
}
