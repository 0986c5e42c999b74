import { i18n } from '../../i18n/i18n';
import { STORE_UNAVAILABLE, type RefusalReason } from '../../services/billing';
import { showToast } from '../../services/toast';
import type { AppThunk } from '../store';
import { entitlementChanged } from './proSlice';

export type UnlockMethod = 'purchase' | 'restore';

/** Resolves to null when the store is unavailable. */
export function fetchProPrice(): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { billing }) => {
    const result = await billing.getPrice().catch(() => STORE_UNAVAILABLE);
    return 'price' in result ? result.price : null;
  };
}

function reportRefusal(reason: RefusalReason): RefusalReason {
  const isError = reason === 'declined' || reason === 'unavailable';
  showToast({ tone: isError ? 'error' : 'info', message: i18n.t(`pro:refusals.${reason}`) });
  return reason;
}

/** Resolves to null once Pro is unlocked. A refusal changes nothing and shows a toast. */
export function unlockPro(method: UnlockMethod): AppThunk<Promise<RefusalReason | null>> {
  return async (dispatch, _getState, { autosaver, billing }) => {
    const request = method === 'purchase' ? billing.buyPro() : billing.restorePro();
    const result = await request.catch(() => STORE_UNAVAILABLE);
    if ('refusal' in result) return reportRefusal(result.refusal);
    if (!result.pro) return reportRefusal(method === 'purchase' ? 'declined' : 'nothingToRestore');
    dispatch(entitlementChanged(result));
    showToast({ tone: 'success', message: i18n.t('pro:unlocked') });
    await autosaver.saveNow();
    return null;
  };
}
