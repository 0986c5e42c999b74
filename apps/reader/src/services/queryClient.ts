import { getApiErrorCode } from '@fanoos/api-types';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

export const SCRIPT_QUERY_NAME = 'script';

export function createQueryClient(): QueryClient {
  /** The script query decides which page shows, so it is repeated when any call loses access. */
  function recheckAccess(error: unknown): void {
    const code = getApiErrorCode(error);
    if (code === 'review_ended' || code === 'unauthorized') {
      void queryClient.invalidateQueries({ queryKey: [SCRIPT_QUERY_NAME] });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (query.queryKey[0] !== SCRIPT_QUERY_NAME) recheckAccess(error);
      },
    }),
    mutationCache: new MutationCache({ onError: recheckAccess }),
    // Offline calls fail with a message instead of waiting silently for the network.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
