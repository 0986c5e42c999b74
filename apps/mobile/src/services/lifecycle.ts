import { AppState } from 'react-native';

import { createObservable, type Observable } from './observable';

export type LifecycleState = 'foreground' | 'background';

export function observeLifecycle(): Observable<LifecycleState> {
  const lifecycle = createObservable<LifecycleState>('foreground');
  // iOS can kill an "inactive" app from the app switcher, so that state counts as background.
  AppState.addEventListener('change', status =>
    lifecycle.setValue(status === 'active' ? 'foreground' : 'background'),
  );
  return lifecycle;
}
