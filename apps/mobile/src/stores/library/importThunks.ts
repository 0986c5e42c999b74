import {
  assertImportSize,
  ImportError,
  importScriptFile,
  lockSceneNumbers,
  type ImportedFile,
} from '@fanoos/screenplay';

import type { ExternalFile } from '../../services/filePicker';
import { readScript } from '../../services/scripts/readScript';
import { writeRecoveryCopy } from '../../services/scripts/recoveryCopies';
import { writeScript } from '../../services/scripts/writeScript';
import { waitForPaint } from '../../services/waitForPaint';
import type { AppThunk } from '../store';
import { importProgressed, type ImportFailure } from './importSlice';
import { summarySaved } from './librarySlice';
import { addScript, showOpenFailure } from './libraryThunks';

function reportReadFailure(error: unknown): AppThunk {
  const failure: ImportFailure =
    error instanceof ImportError
      ? { code: error.code, parameters: error.parameters }
      : { code: 'inaccessible' };
  return dispatch => dispatch(importProgressed({ status: 'failed', failure }));
}

function readFile(file: ExternalFile): AppThunk<Promise<ImportedFile>> {
  return async (dispatch, _getState, { clock, createId }) => {
    const fileName = file.name;
    assertImportSize(file.byteCount);
    dispatch(importProgressed({ status: 'reading', fileName }));
    const bytes = await file.readBytes();
    dispatch(importProgressed({ status: 'converting', fileName }));
    await waitForPaint();
    return importScriptFile(bytes, { fileName, createId, importedAt: clock.getNow() });
  };
}

function storeImportedFile(imported: ImportedFile, fileName: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const { document, productionData, warnings, hasSequentialSceneNumbers } = imported;
    dispatch(importProgressed({ status: 'saving', fileName }));
    try {
      await dispatch(addScript({ document, productionData }, imported.sourceScriptId));
      const { id: scriptId, title } = document.script;
      const report = { scriptId, title, warnings, offersLock: hasSequentialSceneNumbers };
      dispatch(importProgressed({ status: 'done', report }));
    } catch {
      dispatch(importProgressed({ status: 'failed', failure: { code: 'storage' } }));
    }
  };
}

/** Adds `file` to the Library as a new script. Progress and outcome go to `state.fileImport`. */
export function importFile(file: ExternalFile): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(storeImportedFile(await dispatch(readFile(file)), file.name));
    } catch (error) {
      dispatch(reportReadFailure(error));
    }
  };
}

export function pickAndImportFile(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { filePicker }) => {
    try {
      const file = await filePicker.pickFile();
      if (file) await dispatch(importFile(file));
    } catch (error) {
      dispatch(reportReadFailure(error));
    }
  };
}

export function importFileAtUrl(url: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { filePicker }) => {
    try {
      await dispatch(importFile(filePicker.openFile(url)));
    } catch (error) {
      dispatch(reportReadFailure(error));
    }
  };
}

/** Changes the stored script without opening it, because the editor may be showing another. */
export function lockImportedSceneNumbers(scriptId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) =>
    context.autosaver.runExclusively(async () => {
      const record = await readScript(context, scriptId);
      if (!record) return showOpenFailure('missing');
      const bundle = { ...record.body, document: lockSceneNumbers(record.body.document) };
      dispatch(summarySaved(await writeScript(context, bundle)));
      await writeRecoveryCopy(context.files, bundle);
    });
}
