import { useEffect, useReducer } from 'react';

import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the current time, and renders again each minute so that relative times stay true. */
export function useNow(): Date {
  const { clock } = useServices();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(requestRender, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
  return clock.getNow();
}
