import {
  deleteElements,
  moveScene,
  moveSceneProductionData,
  moveSceneRecordData,
  type SceneEntry,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import { selectSceneCaptures } from '../capture/captureSelectors';
import { captureChanged } from '../capture/capturesSlice';
import { jumpRequested } from '../editor/editorSlice';
import { editDocument, editProductionData, showUndoToast } from '../openScript/editThunks';
import { selectPagination } from '../openScript/openScriptSelectors';
import type { AppThunk } from '../store';

export function moveSceneToIndex(sceneId: string, targetIndex: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(editDocument(document => moveScene(document, sceneId, targetIndex)));
    dispatch(jumpRequested(sceneId));
    const page = selectPagination(getState()).sceneExtents.get(sceneId)?.pageNumber;
    dispatch(showUndoToast(i18n.t('scenes:move.done', { page })));
  };
}

/** Deletes the scene's text. Its notes, photos and production data become unattached. */
export function deleteScene(scene: SceneEntry): AppThunk {
  return dispatch => {
    dispatch(
      editDocument(document => {
        const focusId = document.elements[scene.endIndex - 1]?.id ?? scene.id;
        return deleteElements(document, { anchorId: scene.id, focusId });
      }),
    );
    dispatch(showUndoToast(i18n.t('scenes:delete.done')));
  };
}

export function moveUnattachedData(sourceSceneId: string, targetSceneId: string): AppThunk {
  return (dispatch, getState) => {
    for (const { id } of selectSceneCaptures(getState(), sourceSceneId)) {
      dispatch(captureChanged({ id, sceneId: targetSceneId }));
    }
    dispatch(editDocument(document => moveSceneRecordData(document, sourceSceneId, targetSceneId)));
    void dispatch(
      editProductionData(data => moveSceneProductionData(data, sourceSceneId, targetSceneId)),
    );
  };
}
