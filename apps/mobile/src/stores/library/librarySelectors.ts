import { createSelector } from '@reduxjs/toolkit';

import type { AppState } from '../store';

/** The most recently edited script comes first. */
export const selectScriptSummaries = createSelector(
  (state: AppState) => state.library.summaries,
  summaries =>
    [...summaries].sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    ),
);
