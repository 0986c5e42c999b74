import type { Connectivity } from '../services/connectivity';
import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** "unconfigured": the app was built without a server address. */
export function useServerAvailability(): Connectivity | 'unconfigured' {
  const { api, connectivity } = useServices();
  const currentConnectivity = useObservable(connectivity);
  return api ? currentConnectivity : 'unconfigured';
}
