import {
  buildScriptPrintDocument,
  exportFdx,
  exportFountain,
  getExportFileName,
  renderPrintHtml,
  serializeLantern,
  type ExportLoss,
  type ExportResult,
  type LanternOptions,
  type PrintDocument,
  type ScriptBundle,
} from '@fanoos/screenplay';

import type { OutgoingFile } from '../../services/sharing';
import { getScriptSnapshot } from '../openScript/openScriptSelectors';
import { selectIsPro } from '../pro/proSlice';
import type { AppThunk } from '../store';

interface PreparedExport {
  file: OutgoingFile;
  losses: ExportLoss[];
}

/** Builds a file from the open script as it is in memory, so it works while saving fails. */
export type PrepareExport = AppThunk<Promise<PreparedExport>>;

/** Android appends ".xml", ".txt" or ".json" to a file that is given a more specific type. */
const SCRIPT_MIME_TYPE = 'application/octet-stream';

/** The file takes the print document's title, and a watermark unless Pro is unlocked. */
export function preparePdf(buildDocument: (bundle: ScriptBundle) => PrintDocument): PrepareExport {
  return async (_dispatch, getState, { printing }) => {
    const printDocument = buildDocument(getScriptSnapshot(getState()));
    const { title, width, height } = printDocument;
    const html = await renderPrintHtml(printDocument, {
      hasWatermark: !selectIsPro(getState()),
      loadFont: printing.loadFont,
    });
    const uri = await printing.printPdf({ html, width, height });
    const name = getExportFileName(title, 'pdf');
    return { file: { name, mimeType: 'application/pdf', content: { uri } }, losses: [] };
  };
}

function prepareScriptFile(
  extension: string,
  exportBundle: (bundle: ScriptBundle) => ExportResult,
): PrepareExport {
  return async (_dispatch, getState) => {
    const bundle = getScriptSnapshot(getState());
    const { content: text, losses } = exportBundle(bundle);
    const name = getExportFileName(bundle.document.script.title, extension);
    return { file: { name, mimeType: SCRIPT_MIME_TYPE, content: { text } }, losses };
  };
}

export function prepareScriptPdf(): PrepareExport {
  return preparePdf(({ document }) => buildScriptPrintDocument(document));
}

export function prepareFdx(): PrepareExport {
  return prepareScriptFile('fdx', ({ document }) => exportFdx(document));
}

export function prepareFountain(): PrepareExport {
  return prepareScriptFile('fountain', ({ document }) => exportFountain(document));
}

/** Without `options` the file holds everything. */
export function prepareLantern(options?: LanternOptions): PrepareExport {
  return prepareScriptFile('lantern', bundle => ({
    content: serializeLantern(bundle, options),
    losses: [],
  }));
}
