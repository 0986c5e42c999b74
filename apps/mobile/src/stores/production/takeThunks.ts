import {
  deleteTake,
  getShootDay,
  saveShootDay,
  saveTake,
  type Shot,
  type TakeDraft,
} from '@fanoos/screenplay';

import type { AppThunk } from '../store';
import { selectDeskSession } from './deskSelectors';
import { saveEntry, updateDeskSession } from './deskThunks';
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
export function discardTakeDrafts(draftIds: readonly string[]): AppThunk {
  return (dispatch, getState) => {
    const entries = Object.entries(selectDeskSession(getState()).takeDrafts);
    const takeDrafts = Object.fromEntries(entries.filter(([id]) => !draftIds.includes(id)));
    dispatch(updateDeskSession({ takeDrafts }));
    dispatch(deskViewChanged({ editedTakeId: null }));
  };
}

/** Does nothing while the form has an error. */
export function submitTakeForm(shot: Shot): AppThunk {
  return (dispatch, getState, { clock, createId }) => {
    const { draftId, editedTake, fields } = selectTakeForm(getState(), shot);
    if (!fields) return;
    const createdAt = clock.getNow().toISOString();
    const take = { ...(editedTake ?? { id: createId(), shotId: shot.id, createdAt }), ...fields };
    dispatch(discardTakeDrafts([draftId]));
    // Storing the day with its first take fixes its number.
    dispatch(
      saveEntry(data => saveShootDay(saveTake(data, take), getShootDay(data, take.shootDate))),
    );
  };
}

export function removeTake(takeId: string): AppThunk {
  return dispatch => {
    dispatch(discardTakeDrafts([takeId]));
    dispatch(saveEntry(data => deleteTake(data, takeId)));
  };
}
