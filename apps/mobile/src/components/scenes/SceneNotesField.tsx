import { setSceneNotes } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { readingStarted } from '../../stores/editor/editorSlice';
import { editDocument } from '../../stores/openScript/editThunks';
import { selectSceneRecord } from '../../stores/scenes/sceneSelectors';
import { TextField } from '../ui/TextField';

/** Each change goes straight into the script, which is autosaved. */
export function SceneNotesField({ sceneId }: { sceneId: string }): ReactElement {
  const { t } = useTranslation('scenes');
  const dispatch = useAppDispatch();
  const notes = useAppSelector(state => selectSceneRecord(state, sceneId)?.notes ?? '');
  return (
    <TextField
      multiline
      label={t('panel.notes')}
      placeholder={t('panel.notesPlaceholder')}
      value={notes}
      onChangeText={text =>
        dispatch(editDocument(document => setSceneNotes(document, sceneId, text)))
      }
      // An editor beside this field would take the focus back on the first change.
      onFocus={() => dispatch(readingStarted())}
    />
  );
}
