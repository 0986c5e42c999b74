import { saveWithRecoveryCopy } from '../openScript/openScriptThunks';
import type { ListenerSetup } from '../store';

export function startSaveListeners({ store, context }: ListenerSetup): void {
  let lastState = store.getState();
  store.subscribe(() => {
    const previousState = lastState;
    lastState = store.getState();
    context.autosaver.handleStateChange(lastState, previousState);
  });

  context.lifecycle.subscribe(lifecycleState => {
    if (lifecycleState === 'background') void store.dispatch(saveWithRecoveryCopy());
  });
}
