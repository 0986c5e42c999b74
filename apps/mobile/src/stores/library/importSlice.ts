import type { ImportErrorCode, ImportErrorParameters, ImportWarning } from '@fanoos/screenplay';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ImportFailure {
  code: ImportErrorCode | 'inaccessible' | 'storage';
  parameters?: ImportErrorParameters;
}

export interface ImportReport {
  scriptId: string;
  title: string;
  warnings: ImportWarning[];
  /** The file numbered its scenes 1 to n, so it may already be in production. */
  offersLock: boolean;
}

type ImportState =
  | { status: 'idle' }
  | { status: 'reading' | 'converting' | 'saving'; fileName: string }
  | { status: 'failed'; failure: ImportFailure }
  | { status: 'done'; report: ImportReport };

export const importSlice = createSlice({
  name: 'fileImport',
  initialState: (): ImportState => ({ status: 'idle' }),
  reducers: {
    importProgressed: (_state, action: PayloadAction<ImportState>) => action.payload,
    importDismissed: (): ImportState => ({ status: 'idle' }),
  },
});

export const { importDismissed, importProgressed } = importSlice.actions;
