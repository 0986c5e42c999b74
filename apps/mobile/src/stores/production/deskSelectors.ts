import {
  buildDailyLog,
  findUncoveredCueIds,
  getShootDay,
  groupBreakdown,
  listCoverageSpans,
  listSceneShots,
  listShootDates,
  listShotTakes,
  suggestBreakdownItems,
  type CoverageSpan,
  type SceneEntry,
  type Shot,
} from '@fanoos/screenplay';
import { createSelector } from '@reduxjs/toolkit';

import {
  selectDocument,
  selectPagination,
  selectProductionData,
  selectScenes,
} from '../openScript/openScriptSelectors';
import type { AppState } from '../store';
import type { DeskSession } from './deskSessionsSlice';

function findDeskSession(state: AppState): DeskSession | undefined {
  return state.deskSessions.find(session => session.scriptId === state.openScript?.id);
}

export function selectHasDeskSession(state: AppState): boolean {
  return findDeskSession(state) !== undefined;
}

/** Throws before `startDeskSession`. The desk renders only after it. */
export function selectDeskSession(state: AppState): DeskSession {
  const session = findDeskSession(state);
  if (!session) throw new Error(`state.deskSessions has no script ${state.openScript?.id}`);
  return session;
}

export function selectShootDate(state: AppState): string {
  return selectDeskSession(state).shootDate;
}

export const selectShootDay = createSelector([selectProductionData, selectShootDate], getShootDay);

export const selectShootDates = createSelector([selectProductionData], listShootDates);

/** Falls back to the first scene. Undefined in a script without headings. */
export function selectDeskScene(state: AppState): SceneEntry | undefined {
  const scenes = selectScenes(state);
  const { sceneId } = selectDeskSession(state);
  return scenes.find(scene => scene.id === sceneId) ?? scenes[0];
}

export const selectSceneElements = createSelector(
  [
    (state: AppState) => selectDocument(state).elements,
    (state: AppState) => selectDeskScene(state)?.startIndex ?? 0,
    (state: AppState) => selectDeskScene(state)?.endIndex ?? 0,
  ],
  (elements, startIndex, endIndex) => elements.slice(startIndex, endIndex),
);

export const selectCoverageSpans = createSelector(
  [selectProductionData, selectSceneElements],
  listCoverageSpans,
);

export function selectSelectedSpan(state: AppState): CoverageSpan | undefined {
  return selectCoverageSpans(state).find(span => span.line.id === state.deskView.selectedLineId);
}

/** The scene's lines that have no element left in it. */
export const selectUnattachedLines = createSelector(
  [selectProductionData, selectDeskScene, selectCoverageSpans],
  (data, scene, spans) =>
    data.coverageLines.filter(
      line => line.sceneId === scene?.id && !spans.some(span => span.line === line),
    ),
);

export const selectUncoveredCueIds = createSelector(
  [selectCoverageSpans, selectSceneElements],
  findUncoveredCueIds,
);

export const selectSceneShots = createSelector(
  [selectProductionData, selectDeskScene],
  (data, scene) => (scene ? listSceneShots(data, scene.id) : []),
);

export function selectOpenShot(state: AppState): Shot | undefined {
  const { shotId } = selectDeskSession(state);
  return selectSceneShots(state).find(shot => shot.id === shotId);
}

/** Undefined for a shot without a coverage line. */
export function selectShotColor(state: AppState, shotId: string | null): string | undefined {
  return selectProductionData(state).coverageLines.find(line => line.shotId === shotId)?.color;
}

export const selectShotTakes = createSelector(
  [selectProductionData, (_state: AppState, shotId: string) => shotId],
  listShotTakes,
);

export const selectSceneBreakdown = createSelector(
  [selectProductionData, selectDeskScene],
  (data, scene) => groupBreakdown(data, scene ? [scene] : []),
);

export const selectScriptBreakdown = createSelector(
  [selectProductionData, selectScenes],
  groupBreakdown,
);

export const selectBreakdownSuggestions = createSelector(
  [selectProductionData, selectSceneElements],
  suggestBreakdownItems,
);

export const selectDailyLog = createSelector(
  [
    selectDocument,
    selectProductionData,
    (_state: AppState, date: string) => date,
    (state: AppState) => selectPagination(state).sceneExtents,
  ],
  buildDailyLog,
);
