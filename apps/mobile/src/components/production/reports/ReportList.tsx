import { exportAle, type DailyLog } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../../hooks/useAppStore';
import { useFileExport } from '../../../hooks/useFileExport';
import { useRequirePro } from '../../../hooks/useRequirePro';
import type { PrepareExport } from '../../../stores/export/exportThunks';
import { selectProductionData } from '../../../stores/openScript/openScriptSelectors';
import {
  prepareAle,
  prepareBreakdownPdf,
  prepareDailyLogPdf,
  prepareLinedScriptPdf,
  prepareResolveCsv,
} from '../../../stores/production/reportThunks';
import { ExportStatus } from '../../export/ExportStatus';
import { ProRow } from '../../pro/ProRow';
import { ListGroup } from '../../ui/ListGroup';
import { SectionLabel } from '../../ui/SectionLabel';

/** A report that would be empty is disabled, so that nobody buys Pro for it. */
export function ReportList({ log }: { log: DailyLog }): ReactElement {
  const { t } = useTranslation('production');
  const fileExport = useFileExport();
  const requirePro = useRequirePro();
  const { coverageLines, breakdownItems } = useAppSelector(selectProductionData);
  const { takeCount } = log.totals;
  const { omittedTakeCount } = exportAle(log);

  const deliverReport = (prepareReport: PrepareExport): void =>
    requirePro(() => fileExport.startExport(prepareReport));

  return (
    <>
      <SectionLabel>{t('reports.dayTitle')}</SectionLabel>
      <ListGroup>
        <ProRow
          icon="document-text-outline"
          title={t('reports.pdf', { name: t('reports.dailyLog') })}
          isDisabled={log.scenes.length === 0 && log.editorNotes.trim() === ''}
          onPress={() => deliverReport(prepareDailyLogPdf(log))}
        />
        <ProRow
          icon="film-outline"
          title={t('reports.ale')}
          subtitle={
            omittedTakeCount > 0
              ? t('reports.omittedTakes', { count: omittedTakeCount })
              : undefined
          }
          isDisabled={omittedTakeCount === takeCount}
          onPress={() => deliverReport(prepareAle(log))}
        />
        <ProRow
          icon="grid-outline"
          title={t('reports.csv')}
          isDisabled={takeCount === 0}
          onPress={() => deliverReport(prepareResolveCsv(log))}
        />
      </ListGroup>
      <SectionLabel>{t('reports.scriptTitle')}</SectionLabel>
      <ListGroup>
        <ProRow
          icon="reader-outline"
          title={t('reports.pdf', { name: t('reports.linedScript') })}
          isDisabled={coverageLines.length === 0}
          onPress={() => deliverReport(prepareLinedScriptPdf())}
        />
        <ProRow
          icon="pricetags-outline"
          title={t('reports.pdf', { name: t('reports.breakdown') })}
          isDisabled={breakdownItems.length === 0}
          onPress={() => deliverReport(prepareBreakdownPdf())}
        />
      </ListGroup>
      <ExportStatus fileExport={fileExport} />
    </>
  );
}
