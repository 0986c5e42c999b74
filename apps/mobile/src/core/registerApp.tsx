import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '../services/services';
import { createAppStore, type AppStore } from '../stores/store';
import { App, type AppShell } from './App';

export function registerApp(services: Services, Shell?: AppShell): AppStore {
  void preventAutoHideAsync();
  const store = createAppStore(services);
  registerRootComponent(() => <App services={services} store={store} Shell={Shell} />);
  return store;
}
