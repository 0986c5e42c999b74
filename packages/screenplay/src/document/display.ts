import { getTerm } from '../languages/terms';
import type { ElementType, EmphasisRange, EmphasisStyle, ScriptElement } from './element';

export interface StyledRun extends Record<EmphasisStyle, boolean> {
  text: string;
  /** The UTF-16 offset of the run in the text that was split. */
  start: number;
}

export function isUppercaseType(type: ElementType): boolean {
  return type === 'heading' || type === 'character' || type === 'transition';
}

/** Uppercases `text` and keeps every UTF-16 offset, so a letter such as ß stays as it is. */
export function toDisplayUppercase(text: string): string {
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

/** An offset at which a range of `style` starts (`delta` 1) or ends (`delta` -1). */
interface StyleBoundary {
  offset: number;
  style: EmphasisStyle;
  delta: 1 | -1;
}

/** Clips `ranges` to the offsets from `start` to `end` and lists their boundaries in order. */
function listStyleBoundaries(
  ranges: readonly EmphasisRange[],
  start: number,
  end: number,
): StyleBoundary[] {
  const boundaries: StyleBoundary[] = [];
  for (const range of ranges) {
    const clippedStart = Math.max(range.start, start);
    const clippedEnd = Math.min(range.end, end);
    if (clippedStart >= clippedEnd) continue;
    boundaries.push(
      { offset: clippedStart, style: range.style, delta: 1 },
      { offset: clippedEnd, style: range.style, delta: -1 },
    );
  }
  return boundaries.sort((first, second) => first.offset - second.offset);
}

/** Splits `text`, from offset `start` to `end`, wherever its emphasis changes. */
export function splitStyledRuns(
  text: string,
  emphasisRanges: readonly EmphasisRange[] = [],
  start = 0,
  end = text.length,
): StyledRun[] {
  const boundaries = listStyleBoundaries(emphasisRanges, start, end);
  const openCounts: Record<EmphasisStyle, number> = { bold: 0, italic: 0, underline: 0 };
  const runs: StyledRun[] = [];
  let runStart = start;
  for (let index = 0; runStart < end; index += 1) {
    const boundary = boundaries[index];
    const runEnd = boundary?.offset ?? end;
    if (runEnd > runStart) {
      runs.push({
        text: text.slice(runStart, runEnd),
        start: runStart,
        bold: openCounts.bold > 0,
        italic: openCounts.italic > 0,
        underline: openCounts.underline > 0,
      });
    }
    if (boundary) openCounts[boundary.style] += boundary.delta;
    runStart = runEnd;
  }
  return runs;
}
