import { getDisplayText } from '../document/display';
import type { ElementType, ScriptElement } from '../document/element';
import type { PageLayout, ParagraphStyle } from '../document/pageLayout';
import { clampNumber, LINE_HEIGHT, TALL_LINE_HEIGHT, type Column } from './pageGeometry';
import { getNamedStyle, resolveParagraphStyle, STYLE_NAMES } from './paragraphStyles';
import { getPrimaryTypeface } from './typefaces';
import { usesProportionalTypeface, wrapText, type WrapOptions } from './wrapText';

export const FIRST_DUAL_COLUMN: Column = { startIndent: 108, endIndent: 315 };
export const SECOND_DUAL_COLUMN: Column = { startIndent: 333, endIndent: 540 };
const DUAL_PARENTHETICAL_INSET = 18;

/** Imported styles are confined to these bounds, so that text stays on either paper size. */
const MIN_INDENT = 36;
const MAX_INDENT = 562;
const MIN_COLUMN_WIDTH = 36;
const MAX_SPACE_BEFORE = 144;
const MAX_LINE_SPACING = 3;

export interface WrappedElement extends WrapOptions {
  element: ScriptElement;
  dualColumn: Column | null;
  displayText: string;
  style: ParagraphStyle;
  lineHeight: number;
  lineEnds: number[];
}

/** A script's paragraph styles, with the confined style of each element type that was wrapped. */
export interface StyleSheet {
  paragraphStyles: PageLayout['paragraphStyles'];
  typeStyles: Map<ElementType, ParagraphStyle>;
}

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

function getConfinedStyle(
  element: ScriptElement,
  { paragraphStyles, typeStyles }: StyleSheet,
): ParagraphStyle {
  if (element.styleName ?? element.styleOverrides ?? element.alignment) {
    return confineToPaper(resolveParagraphStyle(paragraphStyles, element));
  }
  let style = typeStyles.get(element.type);
  if (!style) {
    style = confineToPaper(getNamedStyle(paragraphStyles, STYLE_NAMES[element.type]));
    typeStyles.set(element.type, style);
  }
  return style;
}

export function wrapElement(
  element: ScriptElement,
  styleSheet: StyleSheet,
  dualColumn: Column | null,
): WrappedElement {
  const ownStyle = getConfinedStyle(element, styleSheet);
  const style = dualColumn ? fitToDualColumn(ownStyle, element.type, dualColumn) : ownStyle;
  const displayText = getDisplayText(element, style.isUppercase);
  const hasBold = style.isBold || element.emphasisRanges?.some(range => range.style === 'bold');
  const width = style.endIndent - style.startIndent;
  const typeface = getPrimaryTypeface(element.lang);
  const isTall = usesProportionalTypeface(displayText, typeface);
  const wrapped: WrappedElement = {
    element,
    dualColumn,
    displayText,
    style,
    typeface,
    weight: hasBold ? 'bold' : 'regular',
    width,
    firstLineWidth: width - style.firstLineIndent,
    lineHeight: (isTall ? TALL_LINE_HEIGHT : LINE_HEIGHT) * style.lineSpacing,
    lineEnds: [],
  };
  wrapped.lineEnds = wrapText(displayText, wrapped);
  return wrapped;
}
