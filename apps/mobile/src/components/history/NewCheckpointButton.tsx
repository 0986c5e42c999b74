import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { getDefaultCheckpointName } from '../../stores/history/checkpointNames';
import { getNextCheckpointId } from '../../stores/history/checkpointThunks';
import { Button } from '../ui/Button';
import { CheckpointNameSheet } from './CheckpointNameSheet';
import { useCheckpointActions } from './useCheckpointActions';

export function NewCheckpointButton(): ReactElement {
  const { t } = useTranslation('history');
  const { requestCreate } = useCheckpointActions();
  const { status, items } = useAppSelector(state => state.checkpoints);
  const [step, setStep] = useState<'idle' | 'naming' | 'saving'>('idle');

  const saveCheckpoint = async (name: string): Promise<void> => {
    setStep('saving');
    await requestCreate(name);
    setStep('idle');
  };

  return (
    <>
      <Button
        icon="add"
        label={t('checkpoints.create')}
        isDisabled={status !== 'ready'}
        isBusy={step === 'saving'}
        onPress={() => setStep('naming')}
      />
      {step === 'naming' && (
        <CheckpointNameSheet
          title={t('checkpoints.create')}
          initialValue={getDefaultCheckpointName(getNextCheckpointId(items))}
          onSubmit={saveCheckpoint}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}
