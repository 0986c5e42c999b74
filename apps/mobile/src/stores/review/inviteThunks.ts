import type { AppThunk } from '../store';
import { callApiAsWriter } from '../account/sessionThunks';
import type { Invite } from './reviewRecords';
import { invitesReceived } from './reviewSlice';

export function closeInvite(inviteId: string): AppThunk<Promise<void>> {
  return dispatch =>
    dispatch(
      callApiAsWriter(async (api, { token, email }) => {
        const invite = await api.closeInvite(token, inviteId);
        dispatch(invitesReceived([{ ...invite, writerEmail: email }]));
      }),
    );
}

/** For invites that the server no longer has, because their account was deleted. */
export function markInvitesClosed(invites: Invite[]): AppThunk {
  return (dispatch, _getState, { clock }) => {
    const closedAt = clock.getNow().toISOString();
    dispatch(invitesReceived(invites.map(invite => ({ ...invite, status: 'closed', closedAt }))));
  };
}
