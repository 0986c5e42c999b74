import { useLocalStorage } from 'usehooks-ts';

import { useApi } from './useApi';

/** The token is empty until the reader has verified their address. */
export function useToken(): { token: string; setToken: (token: string) => void } {
  const [token, setToken] = useLocalStorage(`token:${useApi().inviteId}`, '');
  return { token, setToken };
}
