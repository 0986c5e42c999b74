import { createSelector } from '@reduxjs/toolkit';

import type { AppState } from '../store';

/** Unused captures come first, each group newest first. */
export const selectInboxCaptures = createSelector(
  (state: AppState) => state.captures.items,
  captures => [
    ...captures.filter(capture => capture.usedAt === null),
    ...captures.filter(capture => capture.usedAt !== null),
  ],
);

/** The captures attached to a scene of the open script. */
export const selectSceneCaptures = createSelector(
  [
    (state: AppState) => state.captures.items,
    (state: AppState) => state.openScript?.id,
    (_state: AppState, sceneId: string) => sceneId,
  ],
  (captures, scriptId, sceneId) =>
    captures.filter(capture => capture.scriptId === scriptId && capture.sceneId === sceneId),
);
