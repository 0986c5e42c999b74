import {
  createShot,
  deleteCoverageLine,
  deleteShot,
  listShotTakes,
  resizeCoverageLine,
  restoreCoverageLine,
  saveCoverageLine,
  saveShot,
  sliceElementIds,
  sliceWholeSpeechIds,
  toggleOffCamera,
  type CoverageLine,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { selectProductionData } from '../openScript/openScriptSelectors';
import type { AppState, AppThunk } from '../store';
import {
  selectDeskScene,
  selectNextLineColor,
  selectSceneElements,
  selectSceneShots,
  selectSelectedSpan,
  selectShootDate,
  selectUnattachedLines,
} from './deskSelectors';
import { saveEntry, showDeskUndoToast } from './deskThunks';
import { deskViewChanged, scriptSelectionReplaced, type LiningTool } from './deskViewSlice';

/** A drag or a pair of taps. The indexes are those of elements within the desk's scene. */
export interface LiningStroke {
  tool: LiningTool;
  anchorIndex: number;
  focusIndex: number;
}

/** A stroke that moves one end of the selected line is anchored at its other end. */
export function createLiningStroke(state: AppState, tool: LiningTool, index: number): LiningStroke {
  const span = selectSelectedSpan(state);
  const stroke = { tool, anchorIndex: index, focusIndex: index };
  if (span && tool === 'moveStart') return { ...stroke, anchorIndex: span.lastIndex };
  if (span && tool === 'moveEnd') return { ...stroke, anchorIndex: span.firstIndex };
  return stroke;
}

function drawLine(elementIds: string[]): AppThunk {
  return (dispatch, getState, { createId }) => {
    const state = getState();
    const scene = selectDeskScene(state);
    if (!scene) return;
    const linkedShot = selectSceneShots(state).find(({ id }) => id === state.deskView.linkedShotId);
    const shotFields = { id: createId(), shootDate: selectShootDate(state) };
    const shot = linkedShot ?? createShot(selectProductionData(state), scene, shotFields);
    const redrawnLine = selectUnattachedLines(state).find(({ shotId }) => shotId === shot.id);
    const line: CoverageLine = {
      id: redrawnLine?.id ?? createId(),
      sceneId: scene.id,
      shotId: shot.id,
      color: selectNextLineColor(state),
      elementIds,
      offCameraElementIds: [],
    };
    dispatch(saveEntry(data => saveCoverageLine(saveShot(data, shot), line)));
    dispatch(scriptSelectionReplaced({ selectedLineId: line.id }));
    const undoDrawing = saveEntry(data =>
      linkedShot || listShotTakes(data, shot.id).length > 0
        ? deleteCoverageLine(data, line.id)
        : deleteShot(data, shot.id),
    );
    dispatch(
      showDeskUndoToast(i18n.t('production:lining.drawn', { code: shot.code }), undoDrawing),
    );
  };
}

export function applyLiningStroke({ tool, anchorIndex, focusIndex }: LiningStroke): AppThunk {
  return (dispatch, getState) => {
    const elements = selectSceneElements(getState());
    const elementIds = sliceElementIds(elements, anchorIndex, focusIndex);
    const line = selectSelectedSpan(getState())?.line;
    if (tool === 'draw' || !line) return dispatch(drawLine(elementIds));
    const changedLine =
      tool === 'offCamera'
        ? toggleOffCamera(line, sliceWholeSpeechIds(elements, anchorIndex, focusIndex))
        : resizeCoverageLine(line, elementIds);
    dispatch(saveEntry(data => saveCoverageLine(data, changedLine)));
  };
}

/** The other tools need a selected line, which an undo can remove. */
export function selectLiningTool(state: AppState): LiningTool {
  return selectSelectedSpan(state) ? state.deskView.liningTool : 'draw';
}

/** Drawing takes two taps, and every other tool one. */
export function applyLiningTap(index: number): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { anchorIndex } = state.deskView;
    const stroke = createLiningStroke(state, selectLiningTool(state), index);
    if (stroke.tool !== 'draw') dispatch(applyLiningStroke(stroke));
    else if (anchorIndex !== null) dispatch(applyLiningStroke({ ...stroke, anchorIndex }));
    else dispatch(deskViewChanged({ anchorIndex: index, selectedLineId: null }));
  };
}

export function removeLine(line: CoverageLine): AppThunk {
  return (dispatch, getState) => {
    const index = selectProductionData(getState()).coverageLines.indexOf(line);
    dispatch(scriptSelectionReplaced({}));
    dispatch(saveEntry(data => deleteCoverageLine(data, line.id)));
    const restoreLine = saveEntry(data => restoreCoverageLine(data, line, index));
    dispatch(showDeskUndoToast(i18n.t('production:lining.deleted'), restoreLine));
  };
}
