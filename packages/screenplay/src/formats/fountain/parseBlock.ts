import type { ElementType } from '../../document/element';
import { MAX_ELEMENT_LENGTH } from '../../document/limits';
import { assertElementCount, createElementLengthError } from '../importLimits';
import {
  createParagraph,
  type ParsedParagraph,
  type ParsedScript,
  type StyledText,
} from '../parsedScript';
import { parseInlineMarkup, startsWithEmphasis } from './inlineMarkup';
import { isCueLine, isHeadingLine, isParentheticalLine, isTransitionLine } from './lineRules';
import { CONNECTOR_LINE } from './readSourceLines';

export interface FountainBody extends Pick<ParsedScript, 'paragraphs' | 'sceneNumbers' | 'notes'> {
  /** The indexes of the paragraphs that follow a page break. */
  pageStartIndexes: number[];
  /** The indexes of the paragraphs that follow a section line. */
  sectionStartIndexes: number[];
}

const SCENE_NUMBER_PATTERN = /#([^#\\\s]+)#$/;
const PAGE_BREAK_PATTERN = /^={3,}$/;
const FORCED_HEADING_PATTERN = /^\.[^.\s]/;
/** Centred text, a section, a synopsis or a page break, each of which ends an action. */
const STANDALONE_LINE_PATTERN = /^\s*(?:>.*<$|[#=])/;

/** Escapes and delimiters make markup longer than its text, but never ten times as long. */
const MAX_MARKUP_LENGTH = 10 * MAX_ELEMENT_LENGTH;

function parseMarkup(body: FountainBody, markup: string): StyledText {
  if (markup.length > MAX_MARKUP_LENGTH) throw createElementLengthError(body.paragraphs.length);
  return parseInlineMarkup(markup);
}

function appendParagraph(body: FountainBody, type: ElementType, markup: string): ParsedParagraph {
  const paragraph = createParagraph(type, parseMarkup(body, markup));
  if (paragraph.text !== '') body.paragraphs.push(paragraph);
  assertElementCount(body.paragraphs.length);
  return paragraph;
}

/** A note belongs to the paragraph before it, or to the next one if a section has just begun. */
export function appendNote(body: FountainBody, text: string): void {
  const nextIndex = body.paragraphs.length;
  const paragraphIndex = body.sectionStartIndexes.at(-1) === nextIndex ? nextIndex : nextIndex - 1;
  if (text.trim() !== '') body.notes.push({ paragraphIndex, text: text.trim() });
}

function appendHeading(body: FountainBody, markup: string): void {
  const match = SCENE_NUMBER_PATTERN.exec(markup);
  const sceneNumber = match?.[1];
  const { text } = appendParagraph(body, 'heading', markup.slice(0, match?.index));
  if (sceneNumber && text !== '') body.sceneNumbers.set(body.paragraphs.length - 1, sceneNumber);
}

function endsWithUnescaped(markup: string, character: string): boolean {
  return markup.endsWith(character) && markup.replace(/\\./g, ' ').endsWith(character);
}

/** Appends the speech whose cue is at `cueIndex` and returns the index of the line after it. */
function parseSpeech(
  body: FountainBody,
  lines: string[],
  cueIndex: number,
  cueMarkup: string,
): number {
  const isDualDialogue = endsWithUnescaped(cueMarkup, '^');
  const cue = appendParagraph(
    body,
    'character',
    isDualDialogue ? cueMarkup.slice(0, -1) : cueMarkup,
  );
  if (isDualDialogue) cue.isDualDialogue = true;

  let dialogue = '';
  let endIndex = cueIndex + 1;
  for (let rawLine = lines[endIndex]; rawLine; rawLine = lines[endIndex]) {
    endIndex += 1;
    const line = rawLine.trim();
    if (rawLine !== CONNECTOR_LINE && !isParentheticalLine(line)) {
      dialogue += dialogue === '' ? convertLyric(line) : `\n${convertLyric(line)}`;
      continue;
    }
    appendParagraph(body, 'dialogue', dialogue);
    appendParagraph(body, 'parenthetical', line);
    dialogue = '';
  }
  appendParagraph(body, 'dialogue', dialogue);
  return endIndex;
}

/** Lyrics have no element type, so they become italic text. */
function convertLyric(line: string): string {
  return line.startsWith('~') && line.length > 1 ? `*${line.slice(1).trim()}*` : line;
}

/** Appends `line` if it is a complete element or outline line, and returns whether it was. */
function parseSingleLine(body: FountainBody, line: string, isLastLine: boolean): boolean {
  if (line.startsWith('=')) {
    if (PAGE_BREAK_PATTERN.test(line)) body.pageStartIndexes.push(body.paragraphs.length);
    else appendNote(body, line.slice(1));
  } else if (line.startsWith('#')) {
    body.sectionStartIndexes.push(body.paragraphs.length);
  } else if (line.startsWith('>') && endsWithUnescaped(line, '<')) {
    appendParagraph(body, 'action', line.slice(1, -1).trim()).alignment = 'center';
  } else if (line.startsWith('>')) {
    appendParagraph(body, 'transition', line.slice(1));
  } else if (line.startsWith('.') && FORCED_HEADING_PATTERN.test(line)) {
    appendHeading(body, line.slice(1));
  } else if (isHeadingLine(startsWithEmphasis(line) ? parseMarkup(body, line).text : line)) {
    appendHeading(body, line);
  } else if (isLastLine && isTransitionLine(line)) {
    appendParagraph(body, 'transition', line);
  } else {
    return false;
  }
  return true;
}

/** Removes the forcing mark. Indentation stays unless it precedes that mark. */
function readActionLine(rawLine = ''): string {
  const line = rawLine.trim();
  return line.startsWith('!') ? line.slice(1) : convertLyric(rawLine.trimEnd());
}

/** Appends the action that starts at `startIndex` and returns the index of the line after it. */
function parseAction(body: FountainBody, lines: string[], startIndex: number): number {
  let markup = readActionLine(lines[startIndex]);
  let endIndex = startIndex + 1;
  while (lines[endIndex] && !STANDALONE_LINE_PATTERN.test(lines[endIndex] ?? '')) {
    markup += `\n${readActionLine(lines[endIndex])}`;
    endIndex += 1;
  }
  appendParagraph(body, 'action', markup);
  return endIndex;
}

/** Appends the paragraphs from `startIndex` to the next empty line, and returns that line's index. */
export function parseBlock(body: FountainBody, lines: string[], startIndex: number): number {
  let index = startIndex;
  for (let rawLine = lines[index]; rawLine; rawLine = lines[index]) {
    const line = rawLine.trim();
    const isLastLine = !lines[index + 1];

    if (line.startsWith('@')) {
      index = parseSpeech(body, lines, index, line.slice(1));
    } else if (line.startsWith('!')) {
      index = parseAction(body, lines, index);
    } else if (line === '' || parseSingleLine(body, line, isLastLine)) {
      index += 1;
    } else if (!isLastLine && !line.startsWith('~') && isCueLine(line)) {
      index = parseSpeech(body, lines, index, line);
    } else {
      index = parseAction(body, lines, index);
    }
  }
  return index;
}
