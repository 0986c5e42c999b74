import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createObservable, type Observable } from './observable';

export type Connectivity = 'online' | 'offline';

export function observeConnectivity(): Observable<Connectivity> {
  const connectivity = createObservable<Connectivity>('online');
  // isInternetReachable is ignored: the server may be on a local network.
  const applyState = ({ isConnected }: NetworkState): void =>
    connectivity.setValue(isConnected === false ? 'offline' : 'online');
  addNetworkStateListener(applyState);
  void getNetworkStateAsync().then(applyState);
  return connectivity;
}
