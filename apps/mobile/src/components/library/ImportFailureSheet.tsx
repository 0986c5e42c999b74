import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../hooks/useAppStore';
import { importDismissed, type ImportFailure } from '../../stores/library/importSlice';
import { pickAndImportFile } from '../../stores/library/importThunks';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';

export function ImportFailureSheet({ failure }: { failure: ImportFailure }): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const title = failure.code === 'storage' ? t('import.notSavedTitle') : t('import.failedTitle');
  return (
    <Sheet title={title} onClose={() => dispatch(importDismissed())}>
      <Banner
        icon="alert-circle-outline"
        tone="error"
        message={t(`import.errors.${failure.code}`, { ...failure.parameters })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common:actions.close')}
          onPress={() => dispatch(importDismissed())}
        />
        <Button label={t('import.chooseAnother')} onPress={() => dispatch(pickAndImportFile())} />
      </ButtonRow>
    </Sheet>
  );
}
