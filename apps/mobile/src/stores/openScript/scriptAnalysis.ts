import {
  buildSuggestionIndex,
  paginateScript,
  type PageBreak,
  type Pagination,
  type ScriptDocument,
  type SuggestionIndex,
} from '@fanoos/screenplay';
import { lruMemoize } from '@reduxjs/toolkit';

/** What the editor derives from the whole script. It is refreshed in pauses, so it may be stale. */
export interface ScriptAnalysis {
  pageCount: number;
  /** By element index. */
  elementPageNumbers: number[];
  /** By element id. */
  pageBreaks: Map<string, PageBreak[]>;
  sceneExtents: Pagination['sceneExtents'];
  suggestionIndex: SuggestionIndex;
}

/** Paginates each document once, whether the editor, a save or a screen asks first. */
export const getPagination = lruMemoize(paginateScript);

function groupPageBreaks(pageBreaks: PageBreak[]): Map<string, PageBreak[]> {
  const breaksByElementId = new Map<string, PageBreak[]>();
  for (const pageBreak of pageBreaks) {
    const earlierBreaks = breaksByElementId.get(pageBreak.elementId) ?? [];
    breaksByElementId.set(pageBreak.elementId, [...earlierBreaks, pageBreak]);
  }
  return breaksByElementId;
}

export function analyzeScript(document: ScriptDocument): ScriptAnalysis {
  const { pages, elementPageNumbers, pageBreaks, sceneExtents } = getPagination(document);
  return {
    pageCount: pages.length,
    elementPageNumbers,
    pageBreaks: groupPageBreaks(pageBreaks),
    sceneExtents,
    suggestionIndex: buildSuggestionIndex(document.elements),
  };
}
