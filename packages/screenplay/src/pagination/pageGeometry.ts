import type { PaperSize, ParagraphStyle } from '../document/pageLayout';
import type { Script } from '../document/script';
import { getDefaultLanguage } from '../languages/defaultLanguage';
import { getDirection, type Direction } from '../languages/language';
import { getNamedStyle, STYLE_NAMES } from './paragraphStyles';

/** In points. */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

export const LINE_HEIGHT = 12;
/** Arabic and Devanagari marks collide with the next line at `LINE_HEIGHT`. */
export const TALL_LINE_HEIGHT = 18;

/** A margin holds a page number and a repeated cue, and leaves enough height for a body. */
const MIN_VERTICAL_MARGIN = 36;
const MAX_VERTICAL_MARGIN = 216;

export type Column = Pick<ParagraphStyle, 'startIndent' | 'endIndent'>;

export interface PageGeometry {
  width: number;
  height: number;
  bodyTop: number;
  bodyHeight: number;
  /** Right-to-left mirrors the page: the binding margin is on the right. */
  direction: Direction;
  dialogueColumn: Column;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getPageGeometry(script: Script): PageGeometry {
  const { pageLayout } = script;
  const { width, height } = PAPER_DIMENSIONS[pageLayout.paper];
  const bodyTop = clampNumber(pageLayout.topMargin, MIN_VERTICAL_MARGIN, MAX_VERTICAL_MARGIN);
  const bodyBottom =
    height - clampNumber(pageLayout.bottomMargin, MIN_VERTICAL_MARGIN, MAX_VERTICAL_MARGIN);
  const direction = getDirection(getDefaultLanguage(script, 'action'));
  const dialogueColumn = getNamedStyle(pageLayout.paragraphStyles, STYLE_NAMES.dialogue);
  return { width, height, bodyTop, bodyHeight: bodyBottom - bodyTop, direction, dialogueColumn };
}
