import type {
  Position,
  ProductionData,
  ScriptBundle,
  ScriptDocument,
  TextRange,
  UndoHistory,
} from '@fanoos/screenplay';
import { createAction } from '@reduxjs/toolkit';

import type { ScriptAnalysis } from './scriptAnalysis';

/** What storage holds of the open script. A null part has yet to be written. */
export interface SavedParts {
  document: ScriptDocument | null;
  productionData: ProductionData | null;
  position: Position | null;
  recoveryCopy: ScriptBundle | null;
}

export const scriptOpened = createAction<{
  bundle: ScriptBundle;
  position: Position;
  isFallback: boolean;
}>('openScript/opened');

export const documentChanged = createAction<{
  document: ScriptDocument;
  history: UndoHistory;
  updatedAt: string;
  selection: TextRange;
  /** Whether the input of the selected element must take the focus and the selection. */
  takesFocus: boolean;
}>('openScript/documentChanged');

export const productionDataChanged = createAction<ProductionData>(
  'openScript/productionDataChanged',
);

export const scriptAnalyzed = createAction<ScriptAnalysis>('openScript/analyzed');

export const partsSaved = createAction<{ scriptId: string; parts: Partial<SavedParts> }>(
  'openScript/partsSaved',
);
