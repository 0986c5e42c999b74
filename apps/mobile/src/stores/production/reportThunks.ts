import {
  buildBreakdownReport,
  buildDailyLogReport,
  buildLinedScriptReport,
  exportAle,
  exportResolveCsv,
  getExportFileName,
  type DailyLog,
} from '@fanoos/screenplay';

import {
  getBreakdownLabels,
  getDailyLogLabels,
  getLinedScriptLabels,
} from '../../i18n/reportLabels';
import { preparePdf, type PrepareExport } from '../export/exportThunks';
import { getPagination } from '../openScript/scriptAnalysis';

export function prepareDailyLogPdf(log: DailyLog): PrepareExport {
  return preparePdf(({ document }) =>
    buildDailyLogReport(document.script, log, getDailyLogLabels(log)),
  );
}

export function prepareLinedScriptPdf(): PrepareExport {
  return preparePdf(({ document, productionData }) =>
    buildLinedScriptReport(document, productionData, getLinedScriptLabels()),
  );
}

export function prepareBreakdownPdf(): PrepareExport {
  return preparePdf(({ document, productionData }) => {
    const labels = getBreakdownLabels(document.script, getPagination(document));
    return buildBreakdownReport(document, productionData, labels);
  });
}

function prepareTakeFile(
  log: DailyLog,
  { extension, mimeType, text }: Record<'extension' | 'mimeType' | 'text', string>,
): PrepareExport {
  const name = getExportFileName(`${log.date} ${log.title}`, extension);
  return async () => ({ file: { name, mimeType, content: { text } }, losses: [] });
}

export function prepareAle(log: DailyLog): PrepareExport {
  const text = exportAle(log).content;
  return prepareTakeFile(log, { extension: 'ale', mimeType: 'application/octet-stream', text });
}

export function prepareResolveCsv(log: DailyLog): PrepareExport {
  const text = exportResolveCsv(log);
  return prepareTakeFile(log, { extension: 'csv', mimeType: 'text/csv', text });
}
