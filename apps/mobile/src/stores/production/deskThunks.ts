import {
  getShootDay,
  needsShootDayConfirmation,
  saveShootDay,
  toLocalIsoDate,
  type ProductionData,
  type ShootDay,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { showToast } from '../../services/toast';
import { editProductionData } from '../openScript/editThunks';
import { productionDataChanged } from '../openScript/openScriptActions';
import { selectOpenScript, selectProductionData } from '../openScript/openScriptSelectors';
import { selectCurrentSceneId } from '../scenes/sceneSelectors';
import type { AppThunk } from '../store';
import { selectDeskSession, selectHasDeskSession } from './deskSelectors';
import { deskSessionChanged, type DeskSession } from './deskSessionsSlice';
import { scriptSelectionReplaced } from './deskViewSlice';

type ProductionEdit = (data: ProductionData) => ProductionData;

/** The first visit starts on today's date and the caret's scene. Later visits resume. */
export function startDeskSession(): AppThunk {
  return (dispatch, getState, { clock }) => {
    dispatch(scriptSelectionReplaced({}));
    if (selectHasDeskSession(getState())) return;
    const now = clock.getNow();
    dispatch(
      deskSessionChanged({
        scriptId: selectOpenScript(getState()).id,
        shootDate: toLocalIsoDate(now),
        lastActivityAt: now.toISOString(),
        sceneId: selectCurrentSceneId(getState()),
        shotId: null,
        takeDrafts: {},
      }),
    );
  };
}

/** A change restarts the idle time, unless the shoot day is already due for confirmation. */
export function updateDeskSession(fields: Partial<DeskSession> = {}): AppThunk {
  return (dispatch, getState, { clock }) => {
    const session = selectDeskSession(getState());
    const now = clock.getNow();
    const isDue = needsShootDayConfirmation(new Date(session.lastActivityAt), now);
    const lastActivityAt = isDue ? session.lastActivityAt : now.toISOString();
    dispatch(deskSessionChanged({ ...session, lastActivityAt, ...fields }));
  };
}

export function confirmShootDate(shootDate: string): AppThunk {
  return (dispatch, _getState, { clock }) =>
    dispatch(updateDeskSession({ shootDate, lastActivityAt: clock.getNow().toISOString() }));
}

/** Applies a finished entry and saves it at once. A failure shows in the save status. */
export function saveEntry(edit: ProductionEdit): AppThunk {
  return dispatch => {
    dispatch(updateDeskSession());
    void dispatch(editProductionData(edit));
  };
}

/** Applies a keystroke, which the autosave writes after a pause. */
export function applyTypedEntry(edit: ProductionEdit): AppThunk {
  return (dispatch, getState) => {
    dispatch(updateDeskSession());
    dispatch(productionDataChanged(edit(selectProductionData(getState()))));
  };
}

/** The toast's Undo does nothing once another script is open. */
export function showDeskUndoToast(message: string, undoChange: AppThunk): AppThunk {
  return (dispatch, getState) => {
    const scriptId = selectOpenScript(getState()).id;
    const onPress = (): void => {
      if (getState().openScript?.id === scriptId) dispatch(undoChange);
    };
    showToast({ tone: 'success', message, action: { label: i18n.t('actions.undo'), onPress } });
  };
}

export function openDeskScene(sceneId: string): AppThunk {
  return dispatch => {
    dispatch(updateDeskSession({ sceneId, shotId: null }));
    dispatch(scriptSelectionReplaced({ spreadLane: null }));
  };
}

export function startShootDay(shootDay: ShootDay): AppThunk {
  return dispatch => {
    dispatch(confirmShootDate(shootDay.date));
    dispatch(saveEntry(data => saveShootDay(data, shootDay)));
  };
}

export function changeEditorNotes(date: string, editorNotes: string): AppThunk {
  return applyTypedEntry(data => saveShootDay(data, { ...getShootDay(data, date), editorNotes }));
}
