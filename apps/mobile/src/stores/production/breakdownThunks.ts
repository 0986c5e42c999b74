import {
  deleteBreakdownItems,
  saveBreakdownItem,
  type BreakdownEntry,
  type BreakdownSuggestion,
} from '@fanoos/screenplay';

import { i18n } from '../../i18n/i18n';
import type { AppThunk } from '../store';
import { selectDeskScene } from './deskSelectors';
import { saveEntry, showDeskUndoToast } from './deskThunks';

export function addBreakdownItems(newItems: readonly BreakdownSuggestion[]): AppThunk {
  return (dispatch, getState, { createId }) => {
    const scene = selectDeskScene(getState());
    if (!scene) return;
    const items = newItems.map(item => ({ ...item, id: createId(), sceneId: scene.id }));
    dispatch(saveEntry(data => items.reduce(saveBreakdownItem, data)));
  };
}

export function removeBreakdownEntry({ label, items }: BreakdownEntry): AppThunk {
  return dispatch => {
    const itemIds = items.map(item => item.id);
    dispatch(saveEntry(data => deleteBreakdownItems(data, itemIds)));
    const restoreItems = saveEntry(data => items.reduce(saveBreakdownItem, data));
    dispatch(showDeskUndoToast(i18n.t('production:breakdown.removed', { label }), restoreItems));
  };
}
