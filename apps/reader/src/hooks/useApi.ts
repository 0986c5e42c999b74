import { createContext, use } from 'react';

import type { ReaderApi } from '../services/readerApi';

export const ApiContext = createContext<ReaderApi | null>(null);

export function useApi(): ReaderApi {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiContext provider');
  return api;
}
