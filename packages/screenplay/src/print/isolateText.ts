import { escapeMarkup } from '../formats/escapeMarkup';
import type { Direction } from '../languages/language';

/** Latin cue extensions, page eighths, dates and timecode, which right-to-left text reorders. */
const LEFT_TO_RIGHT_PATTERN = /\([A-Za-z][\w .,'’/-]*\)|\b\d+ \d\/8|\b\d+(?:[-/:]\d+)+/g;

/** Adds Unicode isolates for display in a native text view. The result is never stored. */
export function isolateText(text: string, direction: Direction): string {
  return direction === 'rtl' ? text.replace(LEFT_TO_RIGHT_PATTERN, '\u2066$&\u2069') : text;
}

export function removeIsolates(text: string): string {
  return text.replace(/[\u2066\u2069]/g, '');
}

/** Escapes `text` and isolates it with elements, which stay out of a PDF's extracted text. */
export function renderTextHtml(text: string, direction: Direction): string {
  const html = escapeMarkup(text);
  return direction === 'rtl'
    ? html.replace(LEFT_TO_RIGHT_PATTERN, '<bdi dir="ltr">$&</bdi>')
    : html;
}
