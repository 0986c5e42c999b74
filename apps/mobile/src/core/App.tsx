import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Fragment, useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { CoverGate } from '../components/foldable/CoverGate';
import { ImportStatus } from '../components/library/ImportStatus';
import { ConfirmProvider } from '../components/ui/ConfirmProvider';
import { ToastHost } from '../components/ui/ToastHost';
import { ServicesContext } from '../hooks/useServices';
import type { Services } from '../services/services';
import { loadLibrary } from '../stores/library/libraryThunks';
import { saveWithRecoveryCopy } from '../stores/openScript/openScriptThunks';
import type { AppStore } from '../stores/store';
import { FONT_ASSETS } from '../theme/fontAssets';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { LinkHandler } from './LinkHandler';
import { NavigationProvider } from './NavigationProvider';
import { RootNavigator } from './RootNavigator';

/** Wraps every screen and overlay, inside the store and theme providers. */
export type AppShell = ComponentType<{ children: ReactNode }>;

interface AppProps {
  services: Services;
  store: AppStore;
  Shell?: AppShell;
}

export function App({ services, store, Shell = Fragment }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  // A font that fails to load must not keep a writer from their scripts.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    void store.dispatch(loadLibrary());
  }, [store]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppearanceProvider>
                <Shell>
                  <ErrorBoundary onError={() => store.dispatch(saveWithRecoveryCopy())}>
                    <CoverGate>
                      <NavigationProvider>
                        <ConfirmProvider>
                          <RootNavigator />
                          <ImportStatus />
                          <LinkHandler />
                        </ConfirmProvider>
                      </NavigationProvider>
                    </CoverGate>
                  </ErrorBoundary>
                  <ToastHost />
                </Shell>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
