const CONTEXT_LENGTH = 36;
const ELLIPSIS = '…';

interface Excerpt {
  text: string;
  /** The mention's range in `text`. */
  start: number;
  end: number;
}

/** Shortens `text` to the whole words around the range from `start` to `end`. */
export function createMentionExcerpt(text: string, start: number, end: number): Excerpt {
  let leadingText = text.slice(0, start);
  let trailingText = text.slice(end);
  if (leadingText.length > CONTEXT_LENGTH) {
    leadingText = ELLIPSIS + leadingText.slice(-CONTEXT_LENGTH).replace(/^\S*\s+/, '');
  }
  if (trailingText.length > CONTEXT_LENGTH) {
    trailingText = trailingText.slice(0, CONTEXT_LENGTH).replace(/[.,]?\s+\S*$/, '') + ELLIPSIS;
  }
  return {
    text: leadingText + text.slice(start, end) + trailingText,
    start: leadingText.length,
    end: leadingText.length + end - start,
  };
}
