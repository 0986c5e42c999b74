import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { CurrentPage } from './components/CurrentPage';
import { ApiContext } from './hooks/useApi';
import { createQueryClient } from './services/queryClient';
import type { ReaderApi } from './services/readerApi';

export function App({ api }: { api: ReaderApi }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>
        <CurrentPage />
      </QueryClientProvider>
    </ApiContext>
  );
}
