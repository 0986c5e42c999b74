import { getDisplayText } from '../document/display';
import type { ElementType, ScriptElement } from '../document/element';
import type { PageLayout, ParagraphStyle } from '../document/pageLayout';
import type { Language } from '../languages/language';
import { clampNumber, LINE_HEIGHT, TALL_LINE_HEIGHT, type Column } from './pageGeometry';
import { resolveParagraphStyle } from './paragraphStyles';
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

/** Everything but its text that decides how an element wraps. */
interface ElementFormat extends WrapOptions {
  lang: Language;
  style: ParagraphStyle;
}

export interface WrappedElement {
  element: ScriptElement;
  dualColumn: Column | null;
  displayText: string;
  style: ParagraphStyle;
  wrapOptions: WrapOptions;
  lineHeight: number;
  lineEnds: number[];
}

export interface StyleSheet {
  paragraphStyles: PageLayout['paragraphStyles'];
  /** The latest format of each type, shared by the elements with no layout or emphasis. */
  typeFormats: Map<ElementType, ElementFormat>;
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

function createFormat(
  element: ScriptElement,
  { paragraphStyles }: StyleSheet,
  dualColumn: Column | null,
): ElementFormat {
  const ownStyle = confineToPaper(resolveParagraphStyle(paragraphStyles, element));
  const style = dualColumn ? fitToDualColumn(ownStyle, element.type, dualColumn) : ownStyle;
  const hasBold = style.isBold || element.emphasisRanges?.some(range => range.style === 'bold');
  const width = style.endIndent - style.startIndent;
  return {
    lang: element.lang,
    style,
    typeface: getPrimaryTypeface(element.lang),
    weight: hasBold ? 'bold' : 'regular',
    width,
    firstLineWidth: width - style.firstLineIndent,
  };
}

function getFormat(
  element: ScriptElement,
  styleSheet: StyleSheet,
  dualColumn: Column | null,
): ElementFormat {
  const { styleName, styleOverrides, alignment, emphasisRanges } = element;
  if (dualColumn || styleName !== undefined || styleOverrides || alignment || emphasisRanges) {
    return createFormat(element, styleSheet, dualColumn);
  }
  const sharedFormat = styleSheet.typeFormats.get(element.type);
  if (sharedFormat?.lang === element.lang) return sharedFormat;
  const format = createFormat(element, styleSheet, null);
  styleSheet.typeFormats.set(element.type, format);
  return format;
}

export function wrapElement(
  element: ScriptElement,
  styleSheet: StyleSheet,
  dualColumn: Column | null,
): WrappedElement {
  const format = getFormat(element, styleSheet, dualColumn);
  const { style, typeface } = format;
  const displayText = getDisplayText(element, style.isUppercase);
  const isTall = usesProportionalTypeface(displayText, typeface);
  return {
    element,
    dualColumn,
    displayText,
    style,
    wrapOptions: format,
    lineHeight: (isTall ? TALL_LINE_HEIGHT : LINE_HEIGHT) * style.lineSpacing,
    lineEnds: wrapText(displayText, format),
  };
}
