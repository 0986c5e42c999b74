import { useCallback, useEffect, useState } from 'react';

import { useAppDispatch } from '../../hooks/useAppStore';
import type { RefusalReason } from '../../services/billing';
import { fetchProPrice, unlockPro, type UnlockMethod } from '../../stores/pro/proThunks';

type Offer = { status: 'loading' | 'unavailable' } | { status: 'ready'; price: string };

interface ProOffer {
  offer: Offer;
  pendingMethod: UnlockMethod | null;
  lastRefusal: RefusalReason | null;
  loadOffer: () => void;
  requestUnlock: (method: UnlockMethod) => void;
}

export function useProOffer(): ProOffer {
  const dispatch = useAppDispatch();
  const [offer, setOffer] = useState<Offer>({ status: 'loading' });
  const [pendingMethod, setPendingMethod] = useState<UnlockMethod | null>(null);
  const [lastRefusal, setLastRefusal] = useState<RefusalReason | null>(null);

  const loadOffer = useCallback(async () => {
    setOffer({ status: 'loading' });
    const price = await dispatch(fetchProPrice());
    setOffer(price === null ? { status: 'unavailable' } : { status: 'ready', price });
  }, [dispatch]);

  useEffect(() => void loadOffer(), [loadOffer]);

  async function requestUnlock(method: UnlockMethod): Promise<void> {
    setPendingMethod(method);
    setLastRefusal(await dispatch(unlockPro(method)));
    setPendingMethod(null);
  }

  return { offer, pendingMethod, lastRefusal, loadOffer, requestUnlock };
}
