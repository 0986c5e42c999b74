/** A line of two spaces is blank but does not end its block. */
export const CONNECTOR_LINE = '  ';

interface SourceNote {
  lineIndex: number;
  text: string;
}

export interface SourceLines {
  /** Without notes, comments and trailing whitespace. */
  lines: string[];
  /** In the order of `lines`. */
  notes: SourceNote[];
  commentCount: number;
}

interface Annotation {
  isNote: boolean;
  start: number;
  end: number;
}

const DELIMITER_LENGTH = 2;
/** Matches the start of a note or comment, and escapes, so that an escaped start is skipped. */
const OPENER_PATTERN = /\\.|\[\[|\/\*/g;

function splitLines(source: string): string[] {
  const rawLines = source.split(source.includes('\r') ? /\r\n?|\n/ : '\n');
  // In a file where every line has trailing spaces, two spaces are not a connector.
  const hasConnectors = rawLines.lastIndexOf('', -2) !== -1;
  return rawLines.map(line => (hasConnectors && line === CONNECTOR_LINE ? line : line.trimEnd()));
}

/** Returns an `indexOf` for increasing offsets that reads each part of `text` only once. */
function createForwardSearch(text: string, needle: string): (offset: number) => number {
  let matchOffset = -1;
  return offset => {
    if (matchOffset >= offset) return matchOffset;
    const nextOffset = text.indexOf(needle, offset);
    matchOffset = nextOffset === -1 ? Infinity : nextOffset;
    return matchOffset;
  };
}

/** A note ends within its block; a comment may span any number of blocks. */
function findAnnotations(text: string): Annotation[] {
  const findNoteEnd = createForwardSearch(text, ']]');
  const findCommentEnd = createForwardSearch(text, '*/');
  const findBlankLine = createForwardSearch(text, '\n\n');
  const annotations: Annotation[] = [];
  for (const { 0: opener, index: start } of text.matchAll(OPENER_PATTERN)) {
    if (opener.startsWith('\\') || start < (annotations.at(-1)?.end ?? 0)) continue;
    const isNote = opener === '[[';
    const findEnd = isNote ? findNoteEnd : findCommentEnd;
    const end = findEnd(start + DELIMITER_LENGTH) + DELIMITER_LENGTH;
    const limit = isNote ? Math.min(findBlankLine(start), text.length) : text.length;
    if (end <= limit) annotations.push({ isNote, start, end });
  }
  return annotations;
}

/** `text` must end with a newline. */
function removeAnnotations(text: string): SourceLines {
  const annotations = findAnnotations(text);
  const lines: string[] = [];
  const notes: SourceNote[] = [];
  let incompleteLine = '';

  function appendText(start: number, end: number): void {
    const [firstPart = '', ...otherLines] = text.slice(start, end).split('\n');
    incompleteLine += firstPart;
    if (otherLines.length === 0) return;
    // A line that held only annotations disappears, so that it does not end its block.
    if (incompleteLine.trim() !== '') lines.push(incompleteLine.trimEnd());
    incompleteLine = otherLines.pop() ?? '';
    for (const line of otherLines) lines.push(line);
  }

  let offset = 0;
  for (const { isNote, start, end } of annotations) {
    appendText(offset, start);
    offset = end;
    const content = text.slice(start + DELIMITER_LENGTH, end - DELIMITER_LENGTH);
    if (isNote) notes.push({ lineIndex: lines.length, text: content });
  }
  appendText(offset, text.length);
  return { lines, notes, commentCount: annotations.length - notes.length };
}

/** Splits a Fountain file into lines and takes out its `[[notes]]` and boneyard comments. */
export function readSourceLines(source: string): SourceLines {
  const lines = splitLines(source.replace(/^\uFEFF/, '').normalize('NFC'));
  if (!source.includes('[[') && !source.includes('/*')) {
    return { lines, notes: [], commentCount: 0 };
  }
  return removeAnnotations(`${lines.join('\n')}\n`);
}
