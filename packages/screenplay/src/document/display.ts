import { getTerm } from '../languages/terms';
import type { ElementType, EmphasisRange, EmphasisStyle, ScriptElement } from './element';
import { findStyleChangeIndex, listStyleChanges } from './styleChanges';

export interface StyledRun extends Record<EmphasisStyle, boolean> {
  text: string;
  /** The UTF-16 offset of the run in the text that was split. */
  start: number;
}

/** Anything but ASCII capitals, digits and punctuation, Arabic and Devanagari. */
const POSSIBLE_LOWERCASE_PATTERN = /[^ -`\u0600-\u097F]/;

export function isUppercaseType(type: ElementType): boolean {
  return type === 'heading' || type === 'character' || type === 'transition';
}

/** Uppercases `text` and keeps every UTF-16 offset, so a letter such as ß stays as it is. */
export function toDisplayUppercase(text: string): string {
  // Outside Latin-1, `toUpperCase` costs several times as much as this test.
  if (!POSSIBLE_LOWERCASE_PATTERN.test(text)) return text;
  const uppercaseText = text.toUpperCase();
  if (uppercaseText.length === text.length) return uppercaseText;
  return Array.from(text, character => {
    const uppercaseCharacter = character.toUpperCase();
    return uppercaseCharacter.length === character.length ? uppercaseCharacter : character;
  }).join('');
}

/**
 * Returns the text that unfocused rows and exports show. Offsets match those of `element.text`,
 * except in an omitted heading.
 */
export function getDisplayText(
  element: Pick<ScriptElement, 'type' | 'text' | 'lang' | 'isOmitted'>,
  isUppercase = isUppercaseType(element.type),
): string {
  if (element.isOmitted) return getTerm(element.lang, 'omitted');
  return isUppercase ? toDisplayUppercase(element.text) : element.text;
}

/** Splits `text`, from offset `start` to `end`, wherever its emphasis changes. */
export function splitStyledRuns(
  text: string,
  emphasisRanges: readonly EmphasisRange[] = [],
  start = 0,
  end = text.length,
): StyledRun[] {
  const changes = listStyleChanges(emphasisRanges);
  const windowChanges = changes.slice(
    findStyleChangeIndex(changes, start),
    findStyleChangeIndex(changes, end) + 1,
  );
  const runs: StyledRun[] = [];
  windowChanges.forEach(({ offset, bold, italic, underline }, index) => {
    const runStart = Math.max(offset, start);
    const runEnd = windowChanges[index + 1]?.offset ?? end;
    if (runStart >= runEnd) return;
    runs.push({ text: text.slice(runStart, runEnd), start: runStart, bold, italic, underline });
  });
  return runs;
}
