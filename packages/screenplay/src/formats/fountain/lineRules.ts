import { parseCue } from '../../languages/cue';
import { startsWithHeadingPrefix } from '../../languages/heading';
import { recognizeTerm } from '../../languages/termRecognition';

/** The only heading prefixes that every Fountain reader detects. */
export const ENGLISH_HEADING_PATTERN = /^(?:INT|EXT|EST|INT\.?\/EXT|I\/E)[. ]/i;
const ENGLISH_ABBREVIATION_PATTERN = /^(?:INT|EXT|EST|I\/E)[./ ]/i;

/** FADE IN is absent because it opens a script at the left margin, as action. */
const END_ALIGNED_TERMS = ['cutTo', 'dissolveTo', 'smashCut', 'fadeOut'] as const;

const MAX_CASELESS_NAME_WORDS = 4;
const LOWERCASE_PATTERN = /\p{Ll}/u;
const UPPERCASE_PATTERN = /\p{Lu}/u;
const LETTER_PATTERN = /\p{L}/u;
const SENTENCE_PUNCTUATION_PATTERN = /[.,!?؟،।…]$/;

/** English abbreviations follow Fountain's list, so that scenes number as in other readers. */
export function isHeadingLine(text: string): boolean {
  if (ENGLISH_ABBREVIATION_PATTERN.test(text)) return ENGLISH_HEADING_PATTERN.test(text);
  return startsWithHeadingPrefix(text);
}

export function isTransitionLine(text: string): boolean {
  if (LOWERCASE_PATTERN.test(text)) return false;
  return text.endsWith(' TO:') || recognizeTerm(text, END_ALIGNED_TERMS) !== null;
}

/** Arabic and Hindi have no capitals, so there a cue is a short line that is not a sentence. */
export function isCueLine(text: string): boolean {
  const { name } = parseCue(text);
  if (LOWERCASE_PATTERN.test(name)) return false;
  if (UPPERCASE_PATTERN.test(name)) return true;
  return (
    LETTER_PATTERN.test(name) &&
    !SENTENCE_PUNCTUATION_PATTERN.test(name) &&
    name.split(' ').length <= MAX_CASELESS_NAME_WORDS
  );
}

/** `line` may carry emphasis around its brackets. */
export function isParentheticalLine(line: string): boolean {
  return /^[*_]*\(/.test(line) && /\)[*_]*$/.test(line);
}
