import { createSerialQueue } from '../../services/storage/serialQueue';
import { sessionChanged } from '../account/accountSlice';
import { restoreSession } from '../account/sessionThunks';
import { libraryLoaded, scriptDeleted } from '../library/librarySlice';
import type { ListenerSetup } from '../store';
import { deletionQueued, notesReceived, syncFinished } from './reviewSlice';
import { syncRequested, syncReviews } from './syncReviews';

const SYNC_RETRY_MS = 30_000;

/** Returns a function that requests a sync. Requests made during one sync share the next. */
function createSyncScheduler({ store }: ListenerSetup): () => void {
  const enqueueTask = createSerialQueue();
  let isQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runSync(): Promise<void> {
    isQueued = false;
    clearTimeout(retryTimer);
    const { session } = store.getState().account;
    if (!session) return;
    try {
      await store.dispatch(syncReviews(session.email));
      store.dispatch(syncFinished({ hasFailed: false }));
    } catch {
      store.dispatch(syncFinished({ hasFailed: true }));
      retryTimer = setTimeout(requestSync, SYNC_RETRY_MS);
    }
  }

  function requestSync(): void {
    if (isQueued) return;
    isQueued = true;
    void enqueueTask(runSync);
  }

  return requestSync;
}

export function startReviewListeners(setup: ListenerSetup): void {
  const { store, context, startListening } = setup;
  const { api, connectivity, lifecycle } = context;
  if (!api) return;
  const requestSync = createSyncScheduler(setup);
  let unsubscribe: (() => void) | undefined;

  const updateSubscription = (): void => {
    unsubscribe?.();
    unsubscribe = undefined;
    const { session } = store.getState().account;
    if (!session || lifecycle.getValue() === 'background') return;
    requestSync();
    if (connectivity.getValue() === 'offline') return;
    unsubscribe = api.subscribeToEvents(session.token, {
      onNote: note => store.dispatch(notesReceived([note])),
      onChange: requestSync,
    });
  };

  connectivity.subscribe(updateSubscription);
  lifecycle.subscribe(updateSubscription);
  startListening({ actionCreator: sessionChanged, effect: updateSubscription });
  startListening({ actionCreator: syncRequested, effect: requestSync });
  startListening({ actionCreator: libraryLoaded, effect: () => store.dispatch(restoreSession()) });
  startListening({
    actionCreator: scriptDeleted,
    effect: ({ payload: scriptId }) => {
      if (store.getState().account.session) store.dispatch(deletionQueued(scriptId));
      requestSync();
    },
  });
}
