import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileExport } from '../../hooks/useFileExport';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ProgressDialog } from '../ui/ProgressDialog';
import { Sheet } from '../ui/Sheet';

/** The progress of an export, the list of what its format leaves out, and its failure. */
export function ExportStatus({ fileExport }: { fileExport: FileExport }): ReactElement | null {
  const { t } = useTranslation(['export', 'common']);
  const { state, cancelExport } = fileExport;
  switch (state.status) {
    case 'idle':
      return null;
    case 'preparing':
      return (
        <ProgressDialog
          title={t('progress.title')}
          message={t('progress.message')}
          onCancel={cancelExport}
        />
      );
    case 'confirming':
      return (
        <Sheet title={t('losses.title')} onClose={cancelExport}>
          <AppText color="secondaryText">{t('losses.message')}</AppText>
          <Banner
            icon="information-circle-outline"
            message={state.losses
              .map(({ code, count }) => `• ${t(`losses.${code}`)} (${count})`)
              .join('\n')}
          />
          <ButtonRow>
            <Button variant="secondary" label={t('common:actions.cancel')} onPress={cancelExport} />
            <Button label={t('losses.confirm')} onPress={state.confirmExport} />
          </ButtonRow>
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet title={t('failure.title')} onClose={cancelExport}>
          <Banner
            icon="alert-circle-outline"
            tone="error"
            message={t(`failure.${state.failedStep}`)}
          />
          <ButtonRow>
            <Button variant="secondary" label={t('common:actions.close')} onPress={cancelExport} />
            <Button label={t('common:actions.retry')} onPress={state.retryExport} />
          </ButtonRow>
        </Sheet>
      );
  }
}
