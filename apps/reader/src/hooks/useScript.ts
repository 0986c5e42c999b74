import type { ReaderScript } from '@fanoos/api-types';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { SCRIPT_QUERY_NAME } from '../services/queryClient';
import { useApi } from './useApi';
import { useToken } from './useToken';

/** Also runs without a token, because its 401 or 410 tells whether the review is still open. */
export function useScript(): UseQueryResult<ReaderScript> {
  const api = useApi();
  const { token } = useToken();
  return useQuery({
    queryKey: [SCRIPT_QUERY_NAME, token],
    queryFn: () => api.getScript(token),
    // A refetch without data shows the loading page, which would reset the sign-in form when the
    // reader returns from their inbox.
    refetchOnWindowFocus: query => query.state.data !== undefined,
    refetchOnReconnect: false,
  });
}
