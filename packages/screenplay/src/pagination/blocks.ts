import type { ScriptDocument } from '../document/scriptDocument';
import type { Column } from './pageGeometry';
import { findDualDialogue, findSpeechEnd } from './speeches';
import {
  FIRST_DUAL_COLUMN,
  SECOND_DUAL_COLUMN,
  wrapElement,
  type WrappedElement,
} from './wrapElement';

/** The lines of one element that share a page. */
export interface Fragment {
  wrapped: WrappedElement;
  elementIndex: number;
  startOffset: number;
  lineEnds: number[];
}

/** The unit of page breaking: one paragraph, one speech, or two speeches side by side. */
export interface Block {
  /** One column, or two for dual dialogue. */
  columns: Fragment[][];
  /** In points, without the space before the block. */
  height: number;
  /** The cue of the speech, which a page break inside the block repeats. */
  cue: Fragment | null;
}

export function getFragmentHeight({ wrapped, lineEnds }: Fragment): number {
  return lineEnds.length * wrapped.lineHeight;
}

/** Returns the space above the fragment at `index` of a column; the block owns the first. */
export function getFragmentGap(fragment: Fragment, index: number): number {
  return index === 0 ? 0 : fragment.wrapped.style.spaceBefore;
}

export function getFirstFragment(block: Block): Fragment {
  const fragment = block.columns[0]?.[0];
  if (!fragment) throw new Error('block.columns holds no fragment');
  return fragment;
}

export function createBlock(columns: Fragment[][], cue: Fragment | null): Block {
  let height = 0;
  for (const fragments of columns) {
    let columnHeight = 0;
    fragments.forEach((fragment, index) => {
      columnHeight += getFragmentGap(fragment, index) + getFragmentHeight(fragment);
    });
    height = Math.max(height, columnHeight);
  }
  return { columns, height, cue };
}

function createFragments(
  { script, elements }: ScriptDocument,
  startIndex: number,
  endIndex: number,
  dualColumn: Column | null,
): Fragment[] {
  return elements.slice(startIndex, endIndex).map((element, index) => {
    const wrapped = wrapElement(element, script.pageLayout.paragraphStyles, dualColumn);
    const elementIndex = startIndex + index;
    return { wrapped, elementIndex, startOffset: 0, lineEnds: wrapped.lineEnds };
  });
}

/** Groups the elements into blocks. Dual dialogue over `maxDualHeight` becomes two speeches. */
export function buildBlocks(document: ScriptDocument, maxDualHeight: number): Block[] {
  const { elements } = document;
  const blocks: Block[] = [];
  let index = 0;
  while (index < elements.length) {
    const dualDialogue = findDualDialogue(elements, index);
    if (dualDialogue) {
      const { secondIndex, endIndex } = dualDialogue;
      const firstColumn = createFragments(document, index, secondIndex, FIRST_DUAL_COLUMN);
      const secondColumn = createFragments(document, secondIndex, endIndex, SECOND_DUAL_COLUMN);
      const block = createBlock([firstColumn, secondColumn], null);
      if (block.height <= maxDualHeight) {
        blocks.push(block);
        index = endIndex;
        continue;
      }
    }
    const isSpeech = elements[index]?.type === 'character';
    const endIndex = isSpeech ? findSpeechEnd(elements, index) : index + 1;
    const fragments = createFragments(document, index, endIndex, null);
    blocks.push(createBlock([fragments], isSpeech ? (fragments[0] ?? null) : null));
    index = endIndex;
  }
  return blocks;
}
