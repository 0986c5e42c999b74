import { finishDeletion, listTombstones } from '../../services/scripts/deleteScript';
import type { AppThunk } from '../store';
import { selectOpenInviteIds, selectOpenInvitesOfWriter } from './inviteSelectors';
import { closeInvite } from './inviteThunks';
import { deletionFinished } from './reviewSlice';

/** Lists the deleted scripts that may still have an open invite on the server. */
export function listDeletedScriptIds(): AppThunk<Promise<Set<string>>> {
  return async (_dispatch, getState, context) => {
    // A tombstone without invites can belong to a script that is being created.
    const tombstones = (await listTombstones(context)).filter(
      ({ openInviteIds }) => openInviteIds.length > 0,
    );
    return new Set([
      ...tombstones.map(({ scriptId }) => scriptId),
      ...getState().review.records.deletedScriptIds,
    ]);
  };
}

/** Closes the invites that `writerEmail` sent. The tombstone stays while another account's are open. */
export function closeDeletedScriptInvites(
  scriptId: string,
  writerEmail: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    for (const invite of selectOpenInvitesOfWriter(getState(), writerEmail)) {
      if (invite.scriptId === scriptId) await dispatch(closeInvite(invite.id));
    }
    if (selectOpenInviteIds(getState(), scriptId).length > 0) return;
    dispatch(deletionFinished(scriptId));
    // Until the invites are saved as gone, the tombstone is what would close them after a kill.
    if (await context.autosaver.saveNow())
      await finishDeletion(context, { scriptId, openInviteIds: [] });
  };
}
