import type { ScriptDocument } from '../document/scriptDocument';
import { buildBlocks, getFirstFragment, type Block, type Fragment } from './blocks';
import { breakPages } from './breakPages';
import { getPageGeometry } from './pageGeometry';
import { createContinuedLine, createMoreLine, positionLines, type PageLine } from './positionLines';
import { measureScenes, type SceneExtent } from './sceneExtents';

export interface Page {
  /** From 1. The title page is not counted. */
  pageNumber: number;
  lines: PageLine[];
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

/** Returns the cue of the speech that `page` continues from the page before it. */
function findContinuedCue(page: Block[] | undefined): Fragment | null {
  const block = page?.[0];
  return block && block.cue !== getFirstFragment(block) ? block.cue : null;
}

/** Lays the script out on pages. Only elements that changed since the last call wrap again. */
export function paginateScript(document: ScriptDocument): Pagination {
  const geometry = getPageGeometry(document.script);
  const blockPages = breakPages(buildBlocks(document, geometry.bodyHeight), geometry.bodyHeight);
  const pageBreaks: PageBreak[] = [];
  const elementPageNumbers: number[] = [];

  const pages = blockPages.map((blockPage, pageIndex): Page => {
    const pageNumber = pageIndex + 1;
    const lines = positionLines(blockPage, geometry);
    for (const line of lines) {
      if (line.offset === 0) elementPageNumbers.push(pageNumber);
    }
    const [firstLine] = lines;
    if (firstLine && pageNumber > 1) {
      pageBreaks.push({ pageNumber, elementId: firstLine.element.id, offset: firstLine.offset });
    }

    const continuedCue = findContinuedCue(blockPage);
    if (continuedCue) lines.unshift(createContinuedLine(continuedCue, geometry));
    const unfinishedCue = findContinuedCue(blockPages[pageIndex + 1]);
    const lastBlock = blockPage.at(-1);
    if (unfinishedCue && lastBlock) {
      lines.push(createMoreLine(unfinishedCue, lastBlock.top + lastBlock.height, geometry));
    }
    return { pageNumber, lines };
  });

  const sceneExtents = measureScenes(blockPages, geometry.bodyHeight);
  return { pages, pageBreaks, elementPageNumbers, sceneExtents };
}
