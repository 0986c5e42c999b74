import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { ServiceContext, Services } from '../services/services';
import { RecordStore } from '../services/storage/RecordStore';
import { startListeners } from './listeners';
import { rootReducer } from './rootReducer';
import { Autosaver } from './saving/Autosaver';

export type AppState = ReturnType<typeof rootReducer>;

interface ThunkContext extends ServiceContext {
  autosaver: Autosaver;
}

export type AppThunk<Result = void> = ThunkAction<Result, AppState, ThunkContext, UnknownAction>;

export type AppDispatch = ThunkDispatch<AppState, ThunkContext, UnknownAction>;

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

/** What a listener module needs to react to actions and to services. */
export interface ListenerSetup {
  store: AppStore;
  context: ThunkContext;
  startListening: TypedStartListening<AppState, AppDispatch>;
}

export function createAppStore(services: Services): AppStore {
  const serviceContext = { ...services, records: new RecordStore(services.storage) };
  const context = { ...serviceContext, autosaver: new Autosaver(serviceContext, () => store) };
  const { middleware, startListening } = createListenerMiddleware<AppState, AppDispatch>();
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks walk the whole script on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
  startListeners({ store, context, startListening });
  return store;
}
