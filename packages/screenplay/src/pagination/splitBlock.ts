import { createBlock, getFragmentGap, type Block, type Fragment } from './blocks';
import { wrapText } from './wrapText';

export interface BlockSplit {
  head: Block;
  tail: Block;
}

/** A line of a block that fits on the current page. */
interface FittingLine {
  fragment: Fragment;
  fragmentIndex: number;
  start: number;
  end: number;
}

const MIN_LINES_PER_SIDE = 2;
/** A title such as "Dr." ends no sentence. French puts a space before its closing quotation mark. */
const SENTENCE_END_PATTERN = /(?<!\b(?:Dra?|Mrs?|Ms|Sra?|St))[.?!؟।](?:["'”’]|\s?»)*(?:\s+|$)/gi;

function listFittingLines(block: Block, availableHeight: number): FittingLine[] {
  if (block.dualFragments) return [];
  const lines: FittingLine[] = [];
  let height = 0;
  for (const [fragmentIndex, fragment] of block.fragments.entries()) {
    height += getFragmentGap(fragment, fragmentIndex);
    let start = fragment.startOffset;
    for (const end of fragment.lineEnds) {
      height += fragment.wrapped.lineHeight;
      if (height > availableHeight) return lines;
      lines.push({ fragment, fragmentIndex, start, end });
      start = end;
    }
  }
  return lines;
}

/** Splits `block` at `offset`, which lies within `line`, and wraps the remainder again. */
function splitAtOffset(block: Block, line: FittingLine, offset: number): BlockSplit {
  const { fragments } = block;
  const { fragment, fragmentIndex } = line;
  const { displayText } = fragment.wrapped;
  const headLineEnds = [...fragment.lineEnds.filter(end => end < offset), offset];
  const head = [...fragments.slice(0, fragmentIndex), { ...fragment, lineEnds: headLineEnds }];
  const tail = fragments.slice(fragmentIndex + 1);
  if (offset < displayText.length) {
    const lineEnds = wrapText(displayText, fragment.wrapped.wrapOptions, offset);
    tail.unshift({ ...fragment, startOffset: offset, lineEnds });
  }
  return { head: createBlock(head, block.cue, block.top), tail: createBlock(tail, block.cue) };
}

/** Lists where in `line` a page may end, last first. A short element stays whole. */
function listSplitOffsets(block: Block, line: FittingLine): number[] {
  const { element, displayText } = line.fragment.wrapped;
  if (element.type !== 'action' && element.type !== 'dialogue') return [];
  const isDivisible = line.fragment.lineEnds.length >= 2 * MIN_LINES_PER_SIDE;
  if (!isDivisible && line.end < displayText.length) return [];
  const offsets = Array.from(
    displayText.slice(line.start, line.end).matchAll(SENTENCE_END_PATTERN),
    match => line.start + match.index + match[0].length,
  );
  const nextElement = block.fragments[line.fragmentIndex + 1]?.wrapped.element;
  if (line.end === displayText.length && nextElement?.type === 'parenthetical') {
    offsets.push(line.end);
  }
  return offsets.filter(offset => isDivisible || offset === displayText.length).reverse();
}

function hasEnoughLines({ fragments }: Block): boolean {
  const lineCount = fragments.reduce((count, { lineEnds }) => count + lineEnds.length, 0);
  return lineCount >= MIN_LINES_PER_SIDE;
}

/** Splits at the last sentence end or parenthetical that fits and leaves two lines on each side. */
export function splitAtSentence(block: Block, availableHeight: number): BlockSplit | null {
  const candidateLines = listFittingLines(block, availableHeight)
    .filter(line => line.fragment !== block.cue)
    .slice(MIN_LINES_PER_SIDE - 1)
    .reverse();
  for (const line of candidateLines) {
    for (const offset of listSplitOffsets(block, line)) {
      const split = splitAtOffset(block, line, offset);
      if (hasEnoughLines(split.tail)) return split;
    }
  }
  return null;
}

/** Splits after the last line that fits. `block` must be taller than `availableHeight`. */
export function splitAtLine(block: Block, availableHeight: number): BlockSplit | null {
  const lines = listFittingLines(block, availableHeight);
  const lastLine = lines.at(-1);
  const minLineCount = MIN_LINES_PER_SIDE + (block.cue ? 1 : 0);
  if (!lastLine || lines.length < minLineCount) return null;
  return splitAtOffset(block, lastLine, lastLine.end);
}
