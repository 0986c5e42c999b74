import { createShot, deleteShot, saveShot, type Shot } from '@fanoos/screenplay';

import { selectProductionData } from '../openScript/openScriptSelectors';
import type { AppThunk } from '../store';
import { selectDeskScene, selectOpenShot, selectShootDate, selectShotTakes } from './deskSelectors';
import { applyTypedEntry, openDeskScene, saveEntry, updateDeskSession } from './deskThunks';
import { deskViewChanged, scriptSelectionReplaced } from './deskViewSlice';
import { removeTakeDrafts } from './takeThunks';

/** Opens the takes of `shotId`, or the list of shots for null. */
export function openShot(shotId: string | null): AppThunk {
  return dispatch => {
    dispatch(updateDeskSession({ shotId }));
    dispatch(
      deskViewChanged({
        tab: 'shots',
        isEditingShot: false,
        editedTakeId: null,
        isScriptExpanded: false,
      }),
    );
  };
}

/** Moves the desk to the scene and shot of a take, with the take in the form. */
export function openTake(shot: Shot, takeId: string): AppThunk {
  return dispatch => {
    dispatch(openDeskScene(shot.sceneId));
    dispatch(openShot(shot.id));
    dispatch(deskViewChanged({ editedTakeId: takeId }));
  };
}

/** Adds the scene's next shot and opens its details. */
export function addShot(): AppThunk {
  return (dispatch, getState, { createId }) => {
    const state = getState();
    const scene = selectDeskScene(state);
    if (!scene) return;
    const fields = { id: createId(), shootDate: selectShootDate(state) };
    const shot = createShot(selectProductionData(state), scene, fields);
    dispatch(updateDeskSession({ shotId: shot.id }));
    dispatch(deskViewChanged({ isEditingShot: true }));
    dispatch(saveEntry(data => saveShot(data, shot)));
  };
}

export function changeOpenShot(fields: Partial<Shot>): AppThunk {
  return (dispatch, getState) => {
    const shot = selectOpenShot(getState());
    if (shot) dispatch(applyTypedEntry(data => saveShot(data, { ...shot, ...fields })));
  };
}

export function removeShot(shotId: string): AppThunk {
  return (dispatch, getState) => {
    const takeIds = selectShotTakes(getState(), shotId).map(take => take.id);
    dispatch(removeTakeDrafts([shotId, ...takeIds]));
    dispatch(openShot(null));
    dispatch(scriptSelectionReplaced({}));
    dispatch(saveEntry(data => deleteShot(data, shotId)));
  };
}
