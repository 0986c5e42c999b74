import { addScenePhotos, removeScenePhoto } from '@fanoos/screenplay';

import { removePhoto, storePhoto } from '../../services/photos/scriptPhotos';
import { editDocument } from '../openScript/editThunks';
import { selectScript } from '../openScript/openScriptSelectors';
import type { AppThunk } from '../store';

/** Copies each file before the scene refers to it. A failed copy rejects and keeps the earlier ones. */
export function importScenePhotos(
  sceneId: string,
  sourceUris: readonly string[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { autosaver, createId, photoFiles }) => {
    const scriptId = selectScript(getState()).id;
    // Opening another script and deleting this one wait for the same queue.
    await autosaver.runExclusively(async () => {
      for (const sourceUri of sourceUris) {
        const photoId = createId();
        await storePhoto(photoFiles, { scriptId, photoId }, sourceUri);
        dispatch(editDocument(document => addScenePhotos(document, sceneId, [photoId])));
      }
    });
    await autosaver.saveNow();
  };
}

/** Removes the file first, because deleting photos is how a writer frees a full device. */
export function deleteScenePhoto(sceneId: string, photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { autosaver, photoFiles }) => {
    await removePhoto(photoFiles, { scriptId: selectScript(getState()).id, photoId });
    dispatch(editDocument(document => removeScenePhoto(document, sceneId, photoId)));
    await autosaver.saveNow();
  };
}
