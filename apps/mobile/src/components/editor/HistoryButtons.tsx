import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { redoLastEdit, undoLastEdit } from '../../stores/openScript/editThunks';
import { selectOpenScript } from '../../stores/openScript/openScriptSelectors';
import { IconButton } from '../ui/IconButton';

export function HistoryButtons(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canUndo = useAppSelector(state => selectOpenScript(state).history.undoStack.length > 0);
  const canRedo = useAppSelector(state => selectOpenScript(state).history.redoStack.length > 0);
  return (
    <>
      <IconButton
        isPlain
        icon="arrow-undo-outline"
        label={t('actions.undo')}
        isDisabled={!canUndo}
        onPress={() => dispatch(undoLastEdit())}
      />
      <IconButton
        isPlain
        icon="arrow-redo-outline"
        label={t('actions.redo')}
        isDisabled={!canRedo}
        onPress={() => dispatch(redoLastEdit())}
      />
    </>
  );
}
