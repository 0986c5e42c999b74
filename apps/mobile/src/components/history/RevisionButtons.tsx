import { endRevision } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { editDocument } from '../../stores/openScript/editThunks';
import { selectScript } from '../../stores/openScript/openScriptSelectors';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { MarkRevisionSheet } from './MarkRevisionSheet';

export function RevisionButtons(): ReactElement {
  const { t } = useTranslation('history');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isRevising = useAppSelector(state => selectScript(state).currentRevision !== null);
  const [isMarking, setIsMarking] = useState(false);

  const requestEnd = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t('revisions.endTitle'),
      message: t('revisions.endMessage'),
      confirmLabel: t('revisions.end'),
    });
    if (isConfirmed) dispatch(editDocument(endRevision));
  };

  return (
    <>
      <ButtonRow>
        {isRevising && (
          <Button variant="secondary" label={t('revisions.end')} onPress={requestEnd} />
        )}
        <Button label={t('revisions.mark')} onPress={() => setIsMarking(true)} />
      </ButtonRow>
      {isMarking && <MarkRevisionSheet onClose={() => setIsMarking(false)} />}
    </>
  );
}
