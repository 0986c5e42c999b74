import { getDisplayText } from '../document/display';
import type { ElementType, ScriptElement } from '../document/element';
import type { PageLayout, ParagraphStyle } from '../document/pageLayout';
import { clampNumber, LINE_HEIGHT, TALL_LINE_HEIGHT } from './pageGeometry';
import { resolveParagraphStyle } from './paragraphStyles';
import { getPrimaryTypeface } from './typefaces';
import { usesProportionalTypeface, wrapText, type WrapOptions } from './wrapText';

export type Column = Pick<ParagraphStyle, 'startIndent' | 'endIndent'>;

export const FIRST_DUAL_COLUMN: Column = { startIndent: 108, endIndent: 315 };
export const SECOND_DUAL_COLUMN: Column = { startIndent: 333, endIndent: 540 };
const DUAL_PARENTHETICAL_INSET = 18;

/** Imported styles are confined to these bounds, so that text stays on either paper size. */
const MIN_INDENT = 36;
const MAX_INDENT = 562;
const MIN_COLUMN_WIDTH = 36;
const MAX_SPACE_BEFORE = 144;
const MAX_LINE_SPACING = 3;

export interface WrappedElement {
  element: ScriptElement;
  paragraphStyles: PageLayout['paragraphStyles'];
  dualColumn: Column | null;
  displayText: string;
  style: ParagraphStyle;
  wrapOptions: WrapOptions;
  lineHeight: number;
  lineEnds: number[];
}

const wrappedElementCache = new WeakMap<ScriptElement, WrappedElement>();

function confineToPaper(style: ParagraphStyle): ParagraphStyle {
  const startIndent = clampNumber(style.startIndent, MIN_INDENT, MAX_INDENT - MIN_COLUMN_WIDTH);
  const endIndent = clampNumber(style.endIndent, startIndent + MIN_COLUMN_WIDTH, MAX_INDENT);
  const maxFirstLineIndent = endIndent - startIndent - MIN_COLUMN_WIDTH;
  return {
    ...style,
    startIndent,
    endIndent,
    firstLineIndent: clampNumber(style.firstLineIndent, -MIN_INDENT, maxFirstLineIndent),
    spaceBefore: Math.min(style.spaceBefore, MAX_SPACE_BEFORE),
    lineSpacing: clampNumber(style.lineSpacing, 1, MAX_LINE_SPACING),
  };
}

function fitToDualColumn(style: ParagraphStyle, type: ElementType, column: Column): ParagraphStyle {
  const inset = type === 'parenthetical' ? DUAL_PARENTHETICAL_INSET : 0;
  return {
    ...style,
    startIndent: column.startIndent + inset,
    endIndent: column.endIndent - inset,
    firstLineIndent: 0,
    alignment: type === 'character' ? 'center' : 'start',
  };
}

/** Wraps an element, or returns the earlier result if the arguments are the same objects. */
export function wrapElement(
  element: ScriptElement,
  paragraphStyles: PageLayout['paragraphStyles'],
  dualColumn: Column | null,
): WrappedElement {
  const cached = wrappedElementCache.get(element);
  if (cached?.paragraphStyles === paragraphStyles && cached.dualColumn === dualColumn) {
    return cached;
  }
  const ownStyle = confineToPaper(resolveParagraphStyle(paragraphStyles, element));
  const style = dualColumn ? fitToDualColumn(ownStyle, element.type, dualColumn) : ownStyle;
  const displayText = getDisplayText(element, style.isUppercase);
  const hasBold = style.isBold || element.emphasisRanges?.some(range => range.style === 'bold');
  const width = style.endIndent - style.startIndent;
  const wrapOptions: WrapOptions = {
    font: { typeface: getPrimaryTypeface(element.lang), weight: hasBold ? 'bold' : 'regular' },
    width,
    firstLineWidth: width - style.firstLineIndent,
  };
  const isTall = usesProportionalTypeface(displayText, wrapOptions.font);
  const wrapped: WrappedElement = {
    element,
    paragraphStyles,
    dualColumn,
    displayText,
    style,
    wrapOptions,
    lineHeight: (isTall ? TALL_LINE_HEIGHT : LINE_HEIGHT) * style.lineSpacing,
    lineEnds: wrapText(displayText, wrapOptions),
  };
  wrappedElementCache.set(element, wrapped);
  return wrapped;
}
