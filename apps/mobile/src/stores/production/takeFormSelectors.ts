import {
  createTakeDraft,
  toTakeDraft,
  validateTakeDraft,
  type Shot,
  type Take,
  type TakeDraft,
  type TakeValidation,
} from '@fanoos/screenplay';
import { createSelector } from '@reduxjs/toolkit';

import { selectProductionData, selectScript } from '../openScript/openScriptSelectors';
import type { AppState } from '../store';
import { selectDeskSession, selectShootDate, selectShotTakes } from './deskSelectors';

export interface TakeFormState extends TakeValidation {
  /** The key of the typed fields in `DeskSession.takeDrafts`. */
  draftId: string;
  draft: TakeDraft;
  /** Undefined while the form holds the shot's next take. */
  editedTake: Take | undefined;
}

const selectNextTakeDraft = createSelector(
  [selectProductionData, (_state: AppState, shot: Shot) => shot, selectShootDate],
  createTakeDraft,
);

/** A field that was not typed follows its default, such as the roll last used on another shot. */
export const selectTakeForm = createSelector(
  [
    (_state: AppState, shot: Shot) => shot.id,
    (state: AppState, shot: Shot) => selectShotTakes(state, shot.id),
    selectNextTakeDraft,
    (state: AppState) => selectDeskSession(state).takeDrafts,
    (state: AppState) => state.deskView.editedTakeId,
    (state: AppState) => selectScript(state).frameRate,
  ],
  (shotId, takes, nextDraft, takeDrafts, editedTakeId, frameRate): TakeFormState => {
    const editedTake = takes.find(take => take.id === editedTakeId);
    const draftId = editedTake?.id ?? shotId;
    const draft = { ...(editedTake ? toTakeDraft(editedTake) : nextDraft), ...takeDrafts[draftId] };
    const otherTakes = takes.filter(take => take !== editedTake);
    return { draftId, draft, editedTake, ...validateTakeDraft(draft, otherTakes, frameRate) };
  },
);

export function selectHasTakeDraft(state: AppState, draftId: string): boolean {
  return Object.hasOwn(selectDeskSession(state).takeDrafts, draftId);
}
