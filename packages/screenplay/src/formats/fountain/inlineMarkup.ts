import { splitStyledRuns, type StyledRun } from '../../document/display';
import type { EmphasisRange, EmphasisStyle } from '../../document/element';
import type { StyledText } from '../parsedScript';

const MARKERS: Record<EmphasisStyle, string> = { bold: '**', italic: '*', underline: '_' };

const STYLES_BY_DELIMITER = new Map<string, EmphasisStyle[]>([
  ['*', ['italic']],
  ['**', ['bold']],
  ['***', ['bold', 'italic']],
  ['_', ['underline']],
]);

const MARKUP_PATTERN = /[\\*_]/;
/** The capturing group puts escapes, delimiters and newlines at the odd indexes of a split. */
const TOKEN_PATTERN = /(\\[\\*_/[\]()<>#!@.=~^]|\*+|_|\n)/;
const NO_EMPHASIS: readonly EmphasisRange[] = [];

/** Literal text, or a delimiter that has a partner and so toggles `style`. */
interface Token {
  text: string;
  style?: EmphasisStyle;
}

function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  const openers = new Map<EmphasisStyle, Token>();
  let offset = 0;
  source.split(TOKEN_PATTERN).forEach((part, index) => {
    const canClose = source.charAt(offset - 1).trim() !== '';
    offset += part.length;
    const canOpen = source.charAt(offset).trim() !== '';
    const styles = STYLES_BY_DELIMITER.get(part);
    if (part === '\n') openers.clear();
    if (!styles) tokens.push({ text: index % 2 === 1 ? part.replace(/^\\/, '') : part });

    for (const style of styles ?? []) {
      const opener = openers.get(style);
      if (opener && canClose) {
        opener.style = style;
        tokens.push({ text: MARKERS[style], style });
        openers.delete(style);
      } else {
        const token = { text: MARKERS[style] };
        tokens.push(token);
        if (canOpen) openers.set(style, token);
      }
    }
  });
  return tokens;
}

export function startsWithEmphasis(source: string): boolean {
  return source.startsWith('*') || source.startsWith('_');
}

/** Resolves escapes and emphasis. A delimiter with no partner on its line is literal text. */
export function parseInlineMarkup(source: string): StyledText {
  if (!MARKUP_PATTERN.test(source)) return { text: source, emphasisRanges: NO_EMPHASIS };
  let text = '';
  const emphasisRanges: EmphasisRange[] = [];
  const startOffsets = new Map<EmphasisStyle, number>();
  for (const { text: tokenText, style } of tokenize(source)) {
    const start = style && startOffsets.get(style);
    if (!style) {
      text += tokenText;
    } else if (start === undefined) {
      startOffsets.set(style, text.length);
    } else {
      emphasisRanges.push({ style, start, end: text.length });
      startOffsets.delete(style);
    }
  }
  return { text, emphasisRanges };
}

/** Fountain emphasis cannot cross a line break, or start or end on whitespace. */
function confineToLines(text: string, ranges: readonly EmphasisRange[]): EmphasisRange[] {
  return ranges.flatMap(({ style, start, end }) =>
    Array.from(text.slice(start, end).matchAll(/\S(?:[^\n]*\S)?/g), match => ({
      style,
      start: start + match.index,
      end: start + match.index + match[0].length,
    })),
  );
}

function formatDelimiters(previous: StyledRun | undefined, next: StyledRun | undefined): string {
  const formatToggle = (style: EmphasisStyle): string =>
    Boolean(previous?.[style]) === Boolean(next?.[style]) ? '' : MARKERS[style];
  const asterisks = formatToggle('bold') + formatToggle('italic');
  const underscore = formatToggle('underline');
  return next?.underline ? underscore + asterisks : asterisks + underscore;
}

export function formatInlineMarkup({ text, emphasisRanges }: StyledText): string {
  const runs = splitStyledRuns(text, confineToLines(text, emphasisRanges));
  const markup = runs
    .map((run, index) => formatDelimiters(runs[index - 1], run) + escapeDelimiters(run.text))
    .join('');
  // "[[" would open a note, and a slash before an asterisk would open a comment.
  return (markup + formatDelimiters(runs.at(-1), undefined))
    .replace(/\[(?=\[)/g, '[\\')
    .replaceAll('/*', '\\/*');
}

function escapeDelimiters(text: string): string {
  return text.replace(/[\\*_]/g, '\\$&');
}
