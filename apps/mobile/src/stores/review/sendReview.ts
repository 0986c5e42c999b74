import { getApiErrorCode } from '@fanoos/api-types';
import { listScenes, type ScriptDocument } from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import type { PhotoUpload } from '../../services/api/apiService';
import type { PhotoFileService } from '../../services/photos/photoFiles';
import { getPhotoUri } from '../../services/photos/scriptPhotos';
import { showToast } from '../../services/toast';
import { formatEmail } from '../account/emailAddress';
import { callApiAsWriter } from '../account/sessionThunks';
import type { AppThunk } from '../store';
import { selectIsDeleted } from './inviteSelectors';
import { deletionQueued, invitesReceived } from './reviewSlice';
import { buildSnapshot, getDraftFingerprint } from './snapshot';
import { syncRequested } from './syncReviews';

const MAX_PHOTO_COUNT = 200;

interface ReviewOptions {
  email: string;
  includesPhotos: boolean;
}

/** Maps photo ids to URIs, for the photos on this device whose scenes are in the draft. */
async function findPhotoUris(
  files: PhotoFileService,
  document: ScriptDocument,
): Promise<Map<string, string>> {
  const sceneIds = new Set(
    listScenes(document)
      .filter(scene => !scene.heading.isOmitted)
      .map(scene => scene.id),
  );
  const scenes = document.scenes.filter(scene => sceneIds.has(scene.headingElementId));
  const uris = new Map<string, string>();
  for (const photoId of scenes.flatMap(scene => scene.photoIds)) {
    const uri = await getPhotoUri(files, { scriptId: document.script.id, photoId });
    if (uri) uris.set(photoId, uri);
  }
  return uris;
}

/** Resolves to the number of photos that did not reach the server. */
function uploadPhotos(uploads: PhotoUpload[]): AppThunk<Promise<number>> {
  return async dispatch => {
    let missingCount = uploads.length;
    for (const upload of uploads) {
      try {
        await dispatch(callApiAsWriter((api, { token }) => api.uploadPhoto(token, upload)));
        missingCount -= 1;
      } catch (error) {
        // Every further photo would wait for its own timeout.
        if (getApiErrorCode(error) === 'unreachable') break;
      }
    }
    return missingCount;
  };
}

/**
 * Invites a reader, or replaces the draft of their open invite, and reports the outcome in a
 * toast. Resolves to false when a limit stopped it, and rejects when the server did.
 */
export function sendReview(
  document: ScriptDocument,
  { email, includesPhotos }: ReviewOptions,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { photoFiles, autosaver }) => {
    const photoUris = includesPhotos
      ? await findPhotoUris(photoFiles, document)
      : new Map<string, string>();
    if (photoUris.size > MAX_PHOTO_COUNT) {
      showToast({
        tone: 'error',
        message: i18n.t('review:send.tooManyPhotos', { limit: MAX_PHOTO_COUNT }),
      });
      return false;
    }

    const request = {
      scriptId: document.script.id,
      email,
      snapshot: buildSnapshot(document, new Set(photoUris.keys())),
      draftFingerprint: getDraftFingerprint(document),
    };
    const { invite, missingPhotoIds } = await dispatch(
      callApiAsWriter(async (api, session) => {
        const result = await api.sendReview(session.token, request);
        dispatch(invitesReceived([{ ...result.invite, writerEmail: session.email }]));
        return result;
      }),
    );
    // The script can be deleted while the request is in flight.
    if (selectIsDeleted(getState(), invite.scriptId)) dispatch(deletionQueued(invite.scriptId));
    // The mail's outcome can arrive before this response, which would then have replaced it.
    dispatch(syncRequested());
    await autosaver.saveNow();

    const uploads = Array.from(photoUris, ([photoId, uri]) => ({
      inviteId: invite.id,
      photoId,
      uri,
    }));
    const missingCount = await dispatch(
      uploadPhotos(uploads.filter(({ photoId }) => missingPhotoIds.includes(photoId))),
    );
    if (invite.mailStatus === 'failed' && invite.status === 'pending') {
      showToast({ tone: 'error', message: i18n.t('review:invite.mailFailed') });
    } else if (missingCount > 0) {
      showToast({
        tone: 'error',
        message: i18n.t('review:send.photosMissing', { number: missingCount }),
      });
    } else {
      showToast({
        tone: 'success',
        message: i18n.t('review:send.done', { email: formatEmail(email) }),
      });
    }
    return true;
  };
}
