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
  fragments: Fragment[];
  /** The second speech of dual dialogue. */
  dualFragments: Fragment[] | null;
  /** In points from the top of the page body. `breakPages` sets it. */
  top: number;
  /** In points, without the space before the block. */
  height: number;
  /** The cue of the speech, which a page break inside the block repeats. */
  cue: Fragment | null;
}

function getFragmentHeight({ wrapped, lineEnds }: Fragment): number {
  return lineEnds.length * wrapped.lineHeight;
}

/** Returns the space above the fragment at `index` of a column; the block owns the first. */
export function getFragmentGap(fragment: Fragment, index: number): number {
  return index === 0 ? 0 : fragment.wrapped.style.spaceBefore;
}

export function getFirstFragment(block: Block): Fragment {
  const fragment = block.fragments[0];
  if (!fragment) throw new Error('block.fragments is empty');
  return fragment;
}

function measureColumn(fragments: Fragment[]): number {
  return fragments.reduce(
    (height, fragment, index) =>
      height + getFragmentGap(fragment, index) + getFragmentHeight(fragment),
    0,
  );
}

export function createBlock(fragments: Fragment[], cue: Fragment | null, top = 0): Block {
  return { fragments, dualFragments: null, top, height: measureColumn(fragments), cue };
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

/** Dual dialogue taller than `maxDualHeight` becomes two blocks, of which this is the first. */
function createSpeechBlock(
  elements: readonly ScriptElement[],
  cueIndex: number,
  cache: WrapCache,
  maxDualHeight: number,
): Block {
  const dualDialogue = findDualDialogue(elements, cueIndex);
  if (dualDialogue) {
    const { secondIndex } = dualDialogue;
    const fragments = createSpeechFragments(elements, cueIndex, cache, FIRST_DUAL_COLUMN);
    const dualFragments = createSpeechFragments(elements, secondIndex, cache, SECOND_DUAL_COLUMN);
    const height = Math.max(measureColumn(fragments), measureColumn(dualFragments));
    if (height <= maxDualHeight) return { fragments, dualFragments, top: 0, height, cue: null };
  }
  const fragments = createSpeechFragments(elements, cueIndex, cache, null);
  return createBlock(fragments, fragments[0] ?? null);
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
        : createBlock([createFragment(element, index, cache, null)], null);
    blocks.push(block);
    index += block.fragments.length + (block.dualFragments?.length ?? 0);
  }
  return blocks;
}
