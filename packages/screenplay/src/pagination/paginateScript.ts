import type { ScriptDocument } from '../document/scriptDocument';
import { buildBlocks, getFirstFragment, type Block, type Fragment } from './blocks';
import { breakPages } from './breakPages';
import { getPageGeometry, type PageGeometry } from './pageGeometry';
import { measureScenes, type SceneExtent } from './sceneExtents';

/** The wrapped text of one page. `positionLines` gives its lines their coordinates on paper. */
export interface Page {
  /** From 1. The title page is not counted. */
  pageNumber: number;
  geometry: PageGeometry;
  blocks: Block[];
  /** The cue of the speech that continues from the previous page. */
  continuedCue: Fragment | null;
  /** The cue of the speech that continues on the next page. */
  unfinishedCue: Fragment | null;
}

/** The position at which page `pageNumber` starts. */
export interface PageBreak {
  pageNumber: number;
  elementId: string;
  /** A UTF-16 offset, above 0 when the break splits the element. */
  offset: number;
}

export interface Pagination {
  pages: Page[];
  /** One for each page after the first. */
  pageBreaks: PageBreak[];
  /** The page on which each element starts, by element index. */
  elementPageNumbers: number[];
  /** By scene id. */
  sceneExtents: Map<string, SceneExtent>;
}

function findContinuedCue(blocks: Block[] | undefined): Fragment | null {
  const block = blocks?.[0];
  return block && block.cue !== getFirstFragment(block) ? block.cue : null;
}

function getPageBreak({ pageNumber, blocks: [firstBlock] }: Page): PageBreak {
  if (!firstBlock) throw new Error(`page ${pageNumber} has no blocks`);
  const { wrapped, startOffset } = getFirstFragment(firstBlock);
  return { pageNumber, elementId: wrapped.element.id, offset: startOffset };
}

function listElementPageNumbers(pages: Page[]): number[] {
  const pageNumbers: number[] = [];
  for (const { pageNumber, blocks } of pages) {
    const lastBlock = blocks.at(-1);
    const lastIndex =
      (lastBlock?.dualFragments ?? lastBlock?.fragments)?.at(-1)?.elementIndex ?? -1;
    while (pageNumbers.length <= lastIndex) pageNumbers.push(pageNumber);
  }
  return pageNumbers;
}

/** Breaks the script into pages. Only elements that changed since the last call wrap again. */
export function paginateScript(document: ScriptDocument): Pagination {
  const geometry = getPageGeometry(document.script);
  const blockPages = breakPages(buildBlocks(document, geometry.bodyHeight), geometry.bodyHeight);
  const pages = blockPages.map((blocks, pageIndex) => ({
    pageNumber: pageIndex + 1,
    geometry,
    blocks,
    continuedCue: findContinuedCue(blocks),
    unfinishedCue: findContinuedCue(blockPages[pageIndex + 1]),
  }));

  return {
    pages,
    pageBreaks: pages.slice(1).map(getPageBreak),
    elementPageNumbers: listElementPageNumbers(pages),
    sceneExtents: measureScenes(blockPages, geometry.bodyHeight),
  };
}
