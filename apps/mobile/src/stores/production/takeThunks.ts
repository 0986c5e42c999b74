import {
  deleteTake,
  getShootDay,
  saveShootDay,
  saveTake,
  type Shot,
  type TakeDraft,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { editProductionData } from '../openScript/editThunks';
import type { AppThunk } from '../store';
import { selectDeskSession } from './deskSelectors';
import { saveEntry, showDeskUndoToast, updateDeskSession } from './deskThunks';
import { deskViewChanged } from './deskViewSlice';
import { selectTakeForm } from './takeFormSelectors';

export function changeTakeDraft(draftId: string, fields: Partial<TakeDraft>): AppThunk {
  return (dispatch, getState) => {
    const { takeDrafts } = selectDeskSession(getState());
    const draft = { ...takeDrafts[draftId], ...fields };
    dispatch(updateDeskSession({ takeDrafts: { ...takeDrafts, [draftId]: draft } }));
  };
}

/** Also returns the form to the next take. */
export function removeTakeDrafts(draftIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const entries = Object.entries(selectDeskSession(getState()).takeDrafts);
    const takeDrafts = Object.fromEntries(entries.filter(([id]) => !draftIds.includes(id)));
    dispatch(updateDeskSession({ takeDrafts }));
    dispatch(deskViewChanged({ editedTakeId: null }));
  };
}

/** Empties the form, and offers to bring back what was typed. */
export function discardTakeForm(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const typedFields = selectDeskSession(getState()).takeDrafts[draftId];
    const { editedTakeId } = getState().deskView;
    dispatch(removeTakeDrafts([draftId]));
    if (!typedFields) return;
    const restoreForm = (): void => {
      dispatch(changeTakeDraft(draftId, typedFields));
      dispatch(deskViewChanged({ editedTakeId }));
    };
    dispatch(showDeskUndoToast(i18n.t('production:takes.discarded'), restoreForm));
  };
}

/** Does nothing while the form has an error. */
export function submitTakeForm(shot: Shot): AppThunk {
  return (dispatch, getState, { clock, createId }) => {
    const { draftId, editedTake, fields } = selectTakeForm(getState(), shot);
    if (!fields) return;
    const createdAt = clock.getNow().toISOString();
    const take = { ...(editedTake ?? { id: createId(), shotId: shot.id, createdAt }), ...fields };
    dispatch(removeTakeDrafts([draftId]));
    // Storing the day with its first take fixes its number.
    void dispatch(
      editProductionData(data =>
        saveShootDay(saveTake(data, take), getShootDay(data, take.shootDate)),
      ),
    );
  };
}

export function removeTake(takeId: string): AppThunk {
  return dispatch => {
    dispatch(removeTakeDrafts([takeId]));
    dispatch(saveEntry(data => deleteTake(data, takeId)));
  };
}
