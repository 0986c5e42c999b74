import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenFailure } from '../../stores/openScript/openScriptThunks';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface StorageFailureStateProps {
  title: string;
  failure: OpenFailure;
  onRetry: () => void;
}

/** Fills a screen whose data could not be read. */
export function StorageFailureState({
  title,
  failure,
  onRetry,
}: StorageFailureStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={t(`storage.${failure}`)}
    >
      {failure !== 'missing' && <Button label={t('actions.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}
