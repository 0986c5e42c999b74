import type { Store } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getProductionDataKey, getScriptKey } from '../../services/scripts/recordKeys';
import { summarizeScript } from '../../services/scripts/scriptSummary';
import type { ServiceContext } from '../../services/services';
import { summarySaved } from '../library/librarySlice';
import type { AppState } from '../store';
import { partsSaved } from './openScriptActions';
import { getScriptSnapshot } from './openScriptSelectors';
import { getPagination } from './scriptAnalysis';

export function hasUnsavedEdits({ openScript }: AppState): boolean {
  if (!openScript) return false;
  const { bundle, saved } = openScript;
  return bundle.document !== saved.document || bundle.productionData !== saved.productionData;
}

/**
 * Writes the records of the open script that differ from storage. The document goes last, because
 * its `updatedAt` declares the recovery copy obsolete.
 */
export async function saveOpenScript(
  store: Store<AppState>,
  { records }: ServiceContext,
): Promise<void> {
  const state = store.getState();
  if (!state.openScript) return;
  const { id: scriptId, bundle, saved } = state.openScript;
  const { document, productionData } = bundle;

  const snapshot = getScriptSnapshot(state).document;
  const position = snapshot.script.lastPosition;
  if (productionData !== saved.productionData) {
    await records.write(getProductionDataKey(scriptId), productionData);
    store.dispatch(partsSaved({ scriptId, parts: { productionData } }));
  }
  if (document !== saved.document || !shallowEqual(position, saved.position)) {
    const summary = summarizeScript(snapshot, getPagination(document).pages.length);
    await records.write(getScriptKey(scriptId), snapshot, summary);
    store.dispatch(partsSaved({ scriptId, parts: { document, position } }));
    store.dispatch(summarySaved(summary));
  }
}
