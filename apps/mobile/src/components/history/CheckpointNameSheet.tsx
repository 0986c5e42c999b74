import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { validateCheckpointName } from '../../stores/history/checkpointNames';
import { PromptSheet } from '../ui/PromptSheet';

interface CheckpointNameSheetProps {
  title: string;
  initialValue: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function CheckpointNameSheet(props: CheckpointNameSheetProps): ReactElement {
  const { t } = useTranslation(['history', 'common']);
  return (
    <PromptSheet
      {...props}
      label={t('checkpoints.name')}
      submitLabel={t('common:actions.save')}
      validate={validateCheckpointName}
    />
  );
}
