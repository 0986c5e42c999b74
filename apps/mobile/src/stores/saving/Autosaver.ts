import type { Store } from '@reduxjs/toolkit';

import type { ServiceContext } from '../../services/services';
import { createSerialQueue } from '../../services/storage/serialQueue';
import { UnreadableRecordError } from '../../services/storage/storageErrors';
import { hasUnsavedEdits, saveOpenScript } from '../openScript/saveOpenScript';
import type { AppState } from '../store';
import type { PersistedState } from './persistedState';
import { PERSISTED_STATES } from './persistedStates';
import { createSaveScheduler } from './saveScheduler';
import { saveStatusChanged } from './saveStatusSlice';

/** Keeps storage in step with the open script and with every persisted state. */
export class Autosaver {
  /** Runs a task while no save is in progress. The task must not await `saveNow`. */
  readonly runExclusively = createSerialQueue();

  /** Holds only the states that were loaded, so that defaults never replace unread data. */
  private readonly savedValues = new Map<PersistedState, unknown>();

  private readonly scheduler = createSaveScheduler(
    () => this.runExclusively(() => this.saveChanges()),
    status => this.getStore().dispatch(saveStatusChanged(status)),
  );

  constructor(
    private readonly context: ServiceContext,
    private readonly getStore: () => Store<AppState>,
  ) {}

  /**
   * Resolves to the number of damaged records. Those start from their defaults, and the record
   * store keeps their chunks. Rejects when storage is unavailable or from a newer release.
   */
  async loadPersistedStates(): Promise<number> {
    const store = this.getStore();
    let damagedCount = 0;
    for (const persistedState of PERSISTED_STATES) {
      if (this.savedValues.has(persistedState)) continue;
      try {
        const action = await persistedState.readAction(this.context.records);
        if (action) store.dispatch(action);
      } catch (error) {
        if (!(error instanceof UnreadableRecordError)) throw error;
        damagedCount += 1;
      }
      this.savedValues.set(persistedState, persistedState.selectValue(store.getState()));
    }
    return damagedCount;
  }

  handleStateChange(state: AppState, previousState: AppState): void {
    const wasScriptEdited =
      state.openScript?.bundle !== previousState.openScript?.bundle && hasUnsavedEdits(state);
    const wasPersistedStateChanged = [...this.savedValues.keys()].some(
      ({ selectValue }) => selectValue(state) !== selectValue(previousState),
    );
    if (wasScriptEdited || wasPersistedStateChanged) this.scheduler.scheduleSave();
  }

  /** Resolves to false when the save failed. The changes then stay in memory and are retried. */
  saveNow(): Promise<boolean> {
    return this.scheduler.saveNow();
  }

  private async saveChanges(): Promise<void> {
    const store = this.getStore();
    await saveOpenScript(store, this.context);
    for (const [persistedState, savedValue] of this.savedValues) {
      const value = persistedState.selectValue(store.getState());
      if (value === savedValue) continue;
      await this.context.records.write(persistedState.key, value);
      this.savedValues.set(persistedState, value);
    }
  }
}
