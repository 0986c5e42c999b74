import { getFirstFragment, type Block } from './blocks';

export interface SceneExtent {
  /** The page of the heading. */
  pageNumber: number;
  /** The scene's length in eighths of a page; at least 1. */
  eighths: number;
}

const EIGHTHS_PER_PAGE = 8;

/** Measures each scene from its heading to the next, keyed by the heading's element id. */
export function measureScenes(pages: Block[][], bodyHeight: number): Map<string, SceneExtent> {
  const headings: { id: string; pageNumber: number; position: number }[] = [];
  let endPosition = 0;
  pages.forEach((page, pageIndex) => {
    for (const block of page) {
      const { id, type } = getFirstFragment(block).wrapped.element;
      const position = pageIndex * bodyHeight + block.top;
      if (type === 'heading') headings.push({ id, pageNumber: pageIndex + 1, position });
      endPosition = position + block.height;
    }
  });
  return new Map(
    headings.map(({ id, pageNumber, position }, index) => {
      const height = (headings[index + 1]?.position ?? endPosition) - position;
      const eighths = Math.max(1, Math.round((height / bodyHeight) * EIGHTHS_PER_PAGE));
      return [id, { pageNumber, eighths }];
    }),
  );
}

/** Formats a length as productions write it, with the fraction unreduced: `3/8`, `2`, `1 4/8`. */
export function formatEighths(eighths: number): string {
  const pageCount = Math.floor(eighths / EIGHTHS_PER_PAGE);
  const remainder = eighths % EIGHTHS_PER_PAGE;
  if (remainder === 0) return String(pageCount);
  return pageCount === 0 ? `${remainder}/8` : `${pageCount} ${remainder}/8`;
}
