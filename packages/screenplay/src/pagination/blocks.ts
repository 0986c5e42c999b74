import type { ScriptElement } from '../document/element';
import type { ScriptDocument } from '../document/scriptDocument';
import type { Column } from './pageGeometry';
import { findDualDialogue, findSpeechEnd } from './speeches';
import { prepareWrapCache, type WrapCache } from './wrapCache';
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

function measureColumn(fragments: Fragment[]): number {
  return fragments.reduce(
    (height, fragment, index) =>
      height + getFragmentGap(fragment, index) + getFragmentHeight(fragment),
    0,
  );
}

export function createBlock(columns: Fragment[][], cue: Fragment | null): Block {
  let height = 0;
  for (const fragments of columns) height = Math.max(height, measureColumn(fragments));
  return { columns, height, cue };
}

function createFragment(
  element: ScriptElement,
  elementIndex: number,
  cache: WrapCache,
  dualColumn: Column | null,
): Fragment {
  const cached = cache.wrappedElements[elementIndex];
  const wrapped =
    cached?.dualColumn === dualColumn ? cached : wrapElement(element, cache, dualColumn);
  cache.wrappedElements[elementIndex] = wrapped;
  return { wrapped, elementIndex, startOffset: 0, lineEnds: wrapped.lineEnds };
}

function createSpeechFragments(
  elements: readonly ScriptElement[],
  cueIndex: number,
  cache: WrapCache,
  dualColumn: Column | null,
): Fragment[] {
  return elements
    .slice(cueIndex, findSpeechEnd(elements, cueIndex))
    .map((element, index) => createFragment(element, cueIndex + index, cache, dualColumn));
}

/** Returns the block that starts at `cueIndex`. Dual dialogue over `maxDualHeight` is two speeches. */
function createSpeechBlock(
  elements: readonly ScriptElement[],
  cueIndex: number,
  cache: WrapCache,
  maxDualHeight: number,
): Block {
  const dualDialogue = findDualDialogue(elements, cueIndex);
  if (dualDialogue) {
    const { secondIndex } = dualDialogue;
    const firstColumn = createSpeechFragments(elements, cueIndex, cache, FIRST_DUAL_COLUMN);
    const secondColumn = createSpeechFragments(elements, secondIndex, cache, SECOND_DUAL_COLUMN);
    const block = createBlock([firstColumn, secondColumn], null);
    if (block.height <= maxDualHeight) return block;
  }
  const fragments = createSpeechFragments(elements, cueIndex, cache, null);
  return createBlock([fragments], fragments[0] ?? null);
}

/** Groups the elements into blocks. Only elements absent from the previous call are wrapped. */
export function buildBlocks(document: ScriptDocument, maxDualHeight: number): Block[] {
  const { elements } = document;
  const cache = prepareWrapCache(document);
  const blocks: Block[] = [];
  let index = 0;
  for (let element = elements[index]; element; element = elements[index]) {
    const block =
      element.type === 'character'
        ? createSpeechBlock(elements, index, cache, maxDualHeight)
        : createBlock([[createFragment(element, index, cache, null)]], null);
    blocks.push(block);
    for (const fragments of block.columns) index += fragments.length;
  }
  return blocks;
}
