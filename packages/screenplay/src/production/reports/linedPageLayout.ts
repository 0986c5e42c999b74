import { listScenes } from '../../document/scenes';
import type { ScriptDocument } from '../../document/scriptDocument';
import { paginateScript } from '../../pagination/paginateScript';
import { positionLines } from '../../pagination/positionLines';
import { listCoverageSpans, type CoverageSpan } from '../coverage';
import type { ElementExtent } from '../coveragePath';
import type { ProductionData } from '../productionData';
import { splitByScene } from './splitByScene';

/** The part of a coverage line that lies on one page. Extents are in points on that page. */
export interface PageSegment {
  span: CoverageSpan;
  /** The number of lines in the segment's scene. */
  laneCount: number;
  extents: ElementExtent[];
  continuesOnNextPage: boolean;
}

interface PrintedExtent extends ElementExtent {
  pageIndex: number;
}

/** Returns the segments of each page, in the order of `Pagination.pages`. */
export function layoutLinedPages(document: ScriptDocument, data: ProductionData): PageSegment[][] {
  const { pages } = paginateScript(document);
  const extentsByElementIndex = document.elements.map((): PrintedExtent[] => []);
  pages.forEach((page, pageIndex) => {
    for (const { kind, element, elementIndex, top, height } of positionLines(page)) {
      if (kind !== 'text') continue;
      const extent = { pageIndex, elementId: element.id, top, bottom: top + height };
      extentsByElementIndex[elementIndex]?.push(extent);
    }
  });

  const segmentsByPage = pages.map((): PageSegment[] => []);
  for (const { scene, sceneData } of splitByScene(data, listScenes(document))) {
    const { startIndex, endIndex } = scene;
    const spans = listCoverageSpans(sceneData, document.elements.slice(startIndex, endIndex));
    for (const span of spans) {
      const spanExtents = extentsByElementIndex
        .slice(startIndex + span.firstIndex, startIndex + span.lastIndex + 1)
        .flat();
      const pageIndexes = new Set(spanExtents.map(extent => extent.pageIndex));
      for (const pageIndex of pageIndexes) {
        segmentsByPage[pageIndex]?.push({
          span,
          laneCount: spans.length,
          extents: spanExtents.filter(extent => extent.pageIndex === pageIndex),
          continuesOnNextPage: pageIndexes.has(pageIndex + 1),
        });
      }
    }
  }
  return segmentsByPage;
}
