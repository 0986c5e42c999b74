import { getFirstFragment, type Block } from './blocks';
import { splitAtLine, splitAtSentence, type BlockSplit } from './splitBlock';

interface PageBreakPoint {
  /** The index of the first block that is not wholly on the page. */
  blockIndex: number;
  split: BlockSplit | null;
}

function isKeptTogether(previousBlock: Block, block: Block): boolean {
  return (
    getFirstFragment(previousBlock).wrapped.style.keepsWithNext ||
    getFirstFragment(block).wrapped.element.type === 'transition'
  );
}

function startsNewPage(block: Block): boolean {
  const { wrapped, startOffset } = getFirstFragment(block);
  return startOffset === 0 && wrapped.element.startsNewPage === true;
}

/** Searches upwards from the last block of `page`, which overflows, for a legal page break. */
function findLegalBreak(page: Block[], bodyHeight: number): PageBreakPoint | null {
  let blockIndex = page.length;
  for (const block of [...page].reverse()) {
    blockIndex -= 1;
    const availableHeight = bodyHeight - block.top;
    const split =
      splitAtSentence(block, availableHeight) ??
      (block.height > bodyHeight ? splitAtLine(block, availableHeight) : null);
    if (split) return { blockIndex, split };
    const previousBlock = page[blockIndex - 1];
    if (previousBlock && !isKeptTogether(previousBlock, block)) return { blockIndex, split: null };
  }
  return null;
}

/** Distributes `blocks` over pages whose body is `bodyHeight` points tall, and sets each `top`. */
export function breakPages(blocks: readonly Block[], bodyHeight: number): Block[][] {
  const pages: Block[][] = [];
  // A stack with the next block last, so that blocks moved off a page are pushed back cheaply.
  const pendingBlocks = [...blocks].reverse();
  while (pendingBlocks.length > 0) pages.push(fillPage(pendingBlocks, bodyHeight));
  return pages;
}

function fillPage(pendingBlocks: Block[], bodyHeight: number): Block[] {
  const page: Block[] = [];
  let bottom = 0;
  for (let block = pendingBlocks.at(-1); block; block = pendingBlocks.at(-1)) {
    if (page.length > 0 && startsNewPage(block)) break;
    pendingBlocks.pop();
    block.top = page.length === 0 ? 0 : bottom + getFirstFragment(block).wrapped.style.spaceBefore;
    page.push(block);
    bottom = block.top + block.height;
    if (bottom <= bodyHeight) continue;

    // With no legal break, such as on a page of headings alone, the page ends where it is full.
    const { blockIndex, split } = findLegalBreak(page, bodyHeight) ?? {
      blockIndex: page.length - 1,
      split: splitAtLine(block, bodyHeight - block.top),
    };
    const [firstMoved, ...otherMoved] = page.splice(blockIndex);
    pendingBlocks.push(...otherMoved.reverse());
    if (firstMoved) pendingBlocks.push(split?.tail ?? firstMoved);
    if (split) page.push(split.head);
    break;
  }
  return page;
}
