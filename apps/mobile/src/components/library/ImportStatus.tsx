import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { importDismissed, type ImportReport } from '../../stores/library/importSlice';
import { lockImportedSceneNumbers } from '../../stores/library/importThunks';
import { showStorageError } from '../../stores/library/libraryThunks';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ProgressDialog } from '../ui/ProgressDialog';
import { Sheet } from '../ui/Sheet';
import { ToggleRow } from '../ui/ToggleRow';
import { ImportFailureSheet } from './ImportFailureSheet';

function ImportReportSheet({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation('library');
  const dispatch = useAppDispatch();
  const openEditor = useOpenEditor();
  const [locksNumbers, setLocksNumbers] = useState(false);
  const warningLines = report.warnings.map(
    ({ code, count }) => `• ${t(`import.warnings.${code}`)} (${count})`,
  );

  const closeReport = async (): Promise<void> => {
    if (locksNumbers) {
      await dispatch(lockImportedSceneNumbers(report.scriptId)).catch(showStorageError);
    }
    dispatch(importDismissed());
  };

  const openImportedScript = async (): Promise<void> => {
    await closeReport();
    openEditor(report.scriptId);
  };

  return (
    <Sheet title={t('import.doneTitle')} onClose={closeReport}>
      <AppText color="secondaryText">{t('import.doneMessage', { title: report.title })}</AppText>
      {warningLines.length > 0 && (
        <Banner
          icon="information-circle-outline"
          message={[t('import.notKept'), ...warningLines].join('\n')}
        />
      )}
      {report.offersLock && (
        <ListGroup>
          <ToggleRow
            title={t('import.lockTitle')}
            subtitle={t('import.lockMessage')}
            isOn={locksNumbers}
            onChange={setLocksNumbers}
          />
        </ListGroup>
      )}
      <Button label={t('import.openScript')} onPress={openImportedScript} />
    </Sheet>
  );
}

/** The progress and outcome of an import. Another app can start one over any screen. */
export function ImportStatus(): ReactElement | null {
  const { t } = useTranslation('library');
  const fileImport = useAppSelector(state => state.fileImport);
  switch (fileImport.status) {
    case 'idle':
      return null;
    case 'failed':
      return <ImportFailureSheet failure={fileImport.failure} />;
    case 'done':
      return <ImportReportSheet report={fileImport.report} />;
    default:
      return (
        <ProgressDialog
          title={fileImport.fileName}
          message={t(`import.steps.${fileImport.status}`)}
        />
      );
  }
}
