import { buildImportResult } from '../buildImportResult';
import type { ImportOptions, ImportResult } from '../importResult';
import { parseTitlePage } from './fountainTitlePage';
import { appendNote, parseBlock, type FountainBody } from './parseBlock';
import { readSourceLines, type SourceLines } from './readSourceLines';

function parseBody({ lines, notes }: SourceLines, startLineIndex: number): FountainBody {
  const body: FountainBody = {
    paragraphs: [],
    sceneNumbers: new Map(),
    notes: [],
    pageStartIndexes: [],
    sectionStartIndexes: [],
  };
  let noteIndex = 0;
  let blockStart = startLineIndex;
  while (blockStart <= lines.length) {
    const blockEnd = parseBlock(body, lines, blockStart);
    for (let note = notes[noteIndex]; note && note.lineIndex <= blockEnd; note = notes[noteIndex]) {
      appendNote(body, note.text);
      noteIndex += 1;
    }
    blockStart = blockEnd + 1;
  }
  for (const index of body.pageStartIndexes) {
    const paragraph = body.paragraphs[index];
    if (paragraph) paragraph.startsNewPage = true;
  }
  return body;
}

/** Reads a Fountain file, with headings and transitions in any language. Throws `ImportError`. */
export function parseFountain(text: string, options: ImportOptions): ImportResult {
  const source = readSourceLines(text);
  const { titlePage, endLineIndex, unknownKeyCount } = parseTitlePage(source.lines);
  const { paragraphs, sceneNumbers, notes, sectionStartIndexes } = parseBody(source, endLineIndex);
  return buildImportResult(
    {
      paragraphs,
      sceneNumbers,
      notes,
      titlePage,
      warnings: [
        { code: 'titlePageText', count: unknownKeyCount },
        { code: 'outline', count: sectionStartIndexes.length },
        { code: 'commentedText', count: source.commentCount },
      ],
    },
    options,
  );
}
