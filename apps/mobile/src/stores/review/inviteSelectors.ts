import { createSelector } from '@reduxjs/toolkit';

import type { AppState } from '../store';
import { getInviteStatus, type Invite } from './reviewRecords';

/** The open script's invites: open ones first, then the newest first. */
export const selectScriptInvites = createSelector(
  [(state: AppState) => state.review.records.invites, (state: AppState) => state.openScript?.id],
  (invites, scriptId) =>
    invites
      .filter(invite => invite.scriptId === scriptId)
      .sort(
        (first, second) =>
          Number(first.status === 'closed') - Number(second.status === 'closed') ||
          Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
);

/** Whether the same reader has a later invite to the open script. */
export function selectIsSuperseded(state: AppState, { email, createdAt }: Invite): boolean {
  return selectScriptInvites(state).some(
    invite => invite.email === email && Date.parse(invite.createdAt) > Date.parse(createdAt),
  );
}

function selectOpenInvites(state: AppState): Invite[] {
  return state.review.records.invites.filter(invite => invite.status !== 'closed');
}

export function selectOpenInvitesOfWriter(state: AppState, writerEmail: string): Invite[] {
  return selectOpenInvites(state).filter(invite => invite.writerEmail === writerEmail);
}

export function selectOpenInviteIds(state: AppState, scriptId: string): string[] {
  return selectOpenInvites(state)
    .filter(invite => invite.scriptId === scriptId)
    .map(invite => invite.id);
}

export function selectIsInLibrary({ library }: AppState, scriptId: string): boolean {
  return (
    library.summaries.some(({ id }) => id === scriptId) ||
    library.unreadableScriptIds.includes(scriptId)
  );
}

export function selectIsDeleted(state: AppState, scriptId: string): boolean {
  return state.library.status === 'ready' && !selectIsInLibrary(state, scriptId);
}

/** An invite whose reader can still open a script that the writer has deleted. */
export function selectOrphanedInvite(state: AppState, now: Date): Invite | undefined {
  return selectOpenInvites(state).find(
    invite => selectIsDeleted(state, invite.scriptId) && getInviteStatus(invite, now) !== 'expired',
  );
}
