import { selectDocument } from '../stores/openScript/openScriptSelectors';
import type { AppStore } from '../stores/store';

/** Returns the open script as [type, text] pairs. */
export function getElementPairs(store: AppStore) {
  return selectDocument(store.getState()).elements.map(({ type, text }) => [type, text]);
}
