import type { UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';

import type { RecordStore } from '../../services/storage/RecordStore';
import type { AppState } from '../store';

/** A part of the state that is read from one record at start-up and autosaved to it. */
export interface PersistedState {
  key: string;
  /** Must return the same reference for as long as the value is unchanged. */
  selectValue: (state: AppState) => unknown;
  /** Resolves to the action that loads the stored value, or to null when none is stored. */
  readAction: (records: RecordStore) => Promise<UnknownAction | null>;
}

interface PersistedStateOptions<Value> {
  key: string;
  schema: z.ZodType<Value>;
  selectValue: (state: AppState) => Value;
  createLoadedAction: (value: Value) => UnknownAction;
}

export function definePersistedState<Value>(options: PersistedStateOptions<Value>): PersistedState {
  return {
    key: options.key,
    selectValue: options.selectValue,
    readAction: async records => {
      const record = await records.read(options.key, options.schema);
      return record && options.createLoadedAction(record.body);
    },
  };
}
