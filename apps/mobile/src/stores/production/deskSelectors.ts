import { COVERAGE_COLORS } from '@fanoos/design-tokens';
import {
  buildDailyLog,
  findUncoveredCueIds,
  getNextCoverageColor,
  getShootDay,
  groupBreakdown,
  listCoverageSpans,
  listSceneShots,
  listShootDates,
  listShotTakes,
  suggestBreakdownItems,
  type BreakdownItem,
  type CoverageLine,
  type CoverageSpan,
  type SceneEntry,
  type ShootDay,
  type Shot,
  type Take,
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

// Each selector depends only on the collections that it reads, so a new take recomputes few of them.

function selectShots(state: AppState): Shot[] {
  return selectProductionData(state).shots;
}

function selectTakes(state: AppState): Take[] {
  return selectProductionData(state).takes;
}

function selectCoverageLines(state: AppState): CoverageLine[] {
  return selectProductionData(state).coverageLines;
}

export function selectBreakdownItems(state: AppState): BreakdownItem[] {
  return selectProductionData(state).breakdownItems;
}

export function selectShootDays(state: AppState): ShootDay[] {
  return selectProductionData(state).shootDays;
}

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

export const selectShootDay = createSelector(
  [selectShootDays, selectShootDate],
  (shootDays, date) => getShootDay({ shootDays }, date),
);

export const selectShootDates = createSelector([selectProductionData], listShootDates);

/** Falls back to the first scene. Undefined in a script without headings. */
export const selectDeskScene = createSelector(
  [selectScenes, (state: AppState) => selectDeskSession(state).sceneId],
  (scenes, sceneId): SceneEntry | undefined =>
    scenes.find(scene => scene.id === sceneId) ?? scenes[0],
);

export const selectSceneElements = createSelector(
  [
    (state: AppState) => selectDocument(state).elements,
    (state: AppState) => selectDeskScene(state)?.startIndex ?? 0,
    (state: AppState) => selectDeskScene(state)?.endIndex ?? 0,
  ],
  (elements, startIndex, endIndex) => elements.slice(startIndex, endIndex),
);

export const selectCoverageSpans = createSelector(
  [selectCoverageLines, selectShots, selectSceneElements],
  (coverageLines, shots, elements) => listCoverageSpans({ coverageLines, shots }, elements),
);

export function selectSelectedSpan(state: AppState): CoverageSpan | undefined {
  return selectCoverageSpans(state).find(span => span.line.id === state.deskView.selectedLineId);
}

/** The scene's lines that have no element left in it. */
export const selectUnattachedLines = createSelector(
  [selectCoverageLines, selectDeskScene, selectCoverageSpans],
  (coverageLines, scene, spans) =>
    coverageLines.filter(
      line => line.sceneId === scene?.id && !spans.some(span => span.line === line),
    ),
);

export const selectUncoveredCueIds = createSelector(
  [selectCoverageSpans, selectSceneElements],
  findUncoveredCueIds,
);

export const selectSceneShots = createSelector([selectShots, selectDeskScene], (shots, scene) =>
  scene ? listSceneShots({ shots }, scene.id) : [],
);

export function selectOpenShot(state: AppState): Shot | undefined {
  const { shotId } = selectDeskSession(state);
  return selectSceneShots(state).find(shot => shot.id === shotId);
}

/** Undefined for a shot without a coverage line. */
export const selectShotColor = createSelector(
  [selectCoverageLines, (_state: AppState, shotId: string | null) => shotId],
  (coverageLines, shotId) => coverageLines.find(line => line.shotId === shotId)?.color,
);

/** A further line of a shot keeps that shot's colour. */
export const selectNextLineColor = createSelector(
  [
    selectCoverageLines,
    selectDeskScene,
    (state: AppState) => selectShotColor(state, state.deskView.linkedShotId),
  ],
  (coverageLines, scene, linkedShotColor) =>
    linkedShotColor ?? getNextCoverageColor({ coverageLines }, scene?.id ?? '', COVERAGE_COLORS),
);

export const selectShotTakes = createSelector(
  [selectTakes, (_state: AppState, shotId: string) => shotId],
  (takes, shotId) => listShotTakes({ takes }, shotId),
);

export const selectSceneBreakdown = createSelector(
  [selectBreakdownItems, selectDeskScene],
  (breakdownItems, scene) => groupBreakdown({ breakdownItems }, scene ? [scene] : []),
);

export const selectScriptBreakdown = createSelector(
  [selectBreakdownItems, selectScenes],
  (breakdownItems, scenes) => groupBreakdown({ breakdownItems }, scenes),
);

export const selectBreakdownSuggestions = createSelector(
  [selectBreakdownItems, selectSceneElements],
  (breakdownItems, elements) => suggestBreakdownItems({ breakdownItems }, elements),
);

/** Leaves out the stored day, so that typing its notes does not rebuild the rows. */
const selectLogWithoutDay = createSelector(
  [
    selectDocument,
    selectShots,
    selectTakes,
    (_state: AppState, date: string) => date,
    (state: AppState) => selectPagination(state).sceneExtents,
  ],
  (document, shots, takes, date, sceneExtents) =>
    buildDailyLog(document, { shots, takes, shootDays: [] }, date, sceneExtents),
);

export const selectDailyLog = createSelector(
  [selectLogWithoutDay, selectShootDays],
  (log, shootDays) => ({ ...log, ...getShootDay({ shootDays }, log.date) }),
);
