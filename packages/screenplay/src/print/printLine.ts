import type { StyledRun } from '../document/display';
import type { Language } from '../languages/language';
import type { LineBox } from '../pagination/positionLines';

/** One line of ink: script text, a page or scene number, a star, or title page text. */
export interface PrintLine extends LineBox {
  runs: StyledRun[];
  /** Decides the line's font and direction. */
  language: Language;
}

export function createRun(text: string, styles: Partial<StyledRun> = {}): StyledRun {
  return { text, start: 0, bold: false, italic: false, underline: false, ...styles };
}
