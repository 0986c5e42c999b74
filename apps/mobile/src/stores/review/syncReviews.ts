import type { ReviewInvite } from '@fanoos/api-types';
import { createAction } from '@reduxjs/toolkit';

import { callApiAsWriter } from '../account/sessionThunks';
import type { AppThunk } from '../store';
import { closeDeletedScriptInvites, listDeletedScriptIds } from './deletedScripts';
import { selectIsInLibrary, selectOpenInvitesOfWriter } from './inviteSelectors';
import { markInvitesClosed } from './inviteThunks';
import { getSyncedSequence } from './reviewRecords';
import { invitesReceived, notesReceived } from './reviewSlice';

/** Asks the review listeners for a sync. They run one at a time and retry a failed one. */
export const syncRequested = createAction('review/syncRequested');

function fetchMissingNotes(invite: ReviewInvite): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const since = getSyncedSequence(getState().review.records.notes, invite.id);
    if (since >= invite.noteCount) return;
    const notes = await dispatch(
      callApiAsWriter((api, { token }) => api.listNotes(token, invite.id, since)),
    );
    dispatch(notesReceived(notes));
  };
}

/** Brings invites and notes up to date, and closes the invites of deleted scripts. */
export function syncReviews(writerEmail: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Both are read first, so that the server's list is at least as recent as they are.
    const deletedScriptIds = await dispatch(listDeletedScriptIds());
    const knownInvites = selectOpenInvitesOfWriter(getState(), writerEmail);
    const serverInvites = await dispatch(
      callApiAsWriter((api, { token }) => api.listInvites(token)),
    );

    const serverIds = new Set(serverInvites.map(invite => invite.id));
    dispatch(markInvitesClosed(knownInvites.filter(invite => !serverIds.has(invite.id))));
    // The other invites belong to scripts on the writer's other devices.
    const invites = serverInvites.filter(
      ({ scriptId }) => deletedScriptIds.has(scriptId) || selectIsInLibrary(getState(), scriptId),
    );
    dispatch(invitesReceived(invites.map(invite => ({ ...invite, writerEmail }))));

    for (const scriptId of deletedScriptIds) {
      await dispatch(closeDeletedScriptInvites(scriptId, writerEmail));
    }
    for (const invite of invites) {
      if (selectIsInLibrary(getState(), invite.scriptId)) await dispatch(fetchMissingNotes(invite));
    }
  };
}
