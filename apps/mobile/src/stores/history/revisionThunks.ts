import { markRevision, toLocalIsoDate, type Revision } from '@fanoos/screenplay';

import { editDocument } from '../openScript/editThunks';
import { saveNow } from '../openScript/openScriptThunks';
import type { AppThunk } from '../store';

/** The label prints in the page header, beside the date and the page number. */
export const MAX_REVISION_LABEL_LENGTH = 40;

export function startRevision(fields: Pick<Revision, 'color' | 'label'>): AppThunk {
  return (dispatch, _getState, { clock, createId }) => {
    const revision = { ...fields, id: createId(), date: toLocalIsoDate(clock.getNow()) };
    dispatch(editDocument(document => markRevision(document, revision)));
    void dispatch(saveNow());
  };
}
