import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './useApi';
import { useToken } from './useToken';

/** A photo never changes, so its object URL is kept for the life of the page. */
export function usePhotoUrl(photoId: string, isEnabled: boolean): UseQueryResult<string> {
  const api = useApi();
  const { token } = useToken();
  return useQuery({
    queryKey: ['photo', photoId],
    queryFn: async () => URL.createObjectURL(await api.getPhoto(token, photoId)),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
