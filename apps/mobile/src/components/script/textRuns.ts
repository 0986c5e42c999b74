import {
  splitStyledRuns,
  type EmphasisRange,
  type Language,
  type StyledRun,
} from '@fanoos/screenplay';

import {
  ARABIC_WORD,
  DEVANAGARI_WORD,
  LANGUAGE_WRITING_SYSTEMS,
  type WritingSystem,
} from '../../theme/writingSystem';

export interface TextHighlight {
  start: number;
  end: number;
  backgroundColor: string;
  color?: string;
  underlineColor?: string;
  isStruckOut?: boolean;
  onPress?: () => void;
}

export interface TextRun extends StyledRun {
  writingSystem: WritingSystem;
  highlight: TextHighlight | undefined;
}

interface WritingSystemRange {
  start: number;
  end: number;
  writingSystem: WritingSystem;
}

const WORD_PATTERNS: [WritingSystem, RegExp][] = [
  // A cue extension such as (V.O.) stays in one run, so that it can be isolated whole.
  ['latin', /\([A-Za-z][A-Za-z .'’/]*\)|\p{Script=Latin}[\p{Script=Latin}\p{M}]*/gu],
  ['cyrillic', /\p{Script=Cyrillic}[\p{Script=Cyrillic}\p{M}]*/gu],
  ['arabic', new RegExp(ARABIC_WORD, 'gu')],
  ['devanagari', new RegExp(DEVANAGARI_WORD, 'gu')],
];

/** Finds the words that the font of `baseSystem` has no glyphs for. */
function findForeignRanges(text: string, baseSystem: WritingSystem): WritingSystemRange[] {
  return WORD_PATTERNS.flatMap(([writingSystem, pattern]) => {
    if (writingSystem === baseSystem) return [];
    return Array.from(text.matchAll(pattern), match => ({
      start: match.index,
      end: match.index + match[0].length,
      writingSystem,
    }));
  });
}

/** Splits `text` wherever its emphasis, highlight or writing system changes. */
export function splitTextRuns(
  text: string,
  language: Language,
  emphasisRanges: readonly EmphasisRange[] = [],
  highlights: readonly TextHighlight[] = [],
): TextRun[] {
  const baseSystem = LANGUAGE_WRITING_SYSTEMS[language];
  const foreignRanges = findForeignRanges(text, baseSystem);
  const rangeEdges = [...foreignRanges, ...highlights].flatMap(range => [range.start, range.end]);
  const boundaries = [...new Set([0, ...rangeEdges])]
    .filter(offset => offset < text.length)
    .sort((first, second) => first - second);

  return boundaries.flatMap((start, index) => {
    const holdsStart = (range: { start: number; end: number }): boolean =>
      range.start <= start && start < range.end;
    const writingSystem = foreignRanges.find(holdsStart)?.writingSystem ?? baseSystem;
    const highlight = highlights.find(holdsStart);
    const styledRuns = splitStyledRuns(text, emphasisRanges, start, boundaries[index + 1]);
    return styledRuns.map(run => ({ ...run, writingSystem, highlight }));
  });
}

export function isPlainRun(run: TextRun, language: Language): boolean {
  const hasEmphasis = run.bold || run.italic || run.underline;
  return !hasEmphasis && !run.highlight && run.writingSystem === LANGUAGE_WRITING_SYSTEMS[language];
}
