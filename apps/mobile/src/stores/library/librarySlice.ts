import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScriptListing } from '../../services/scripts/listScripts';
import type { ScriptSummary } from '../../services/scripts/scriptSummary';
import type { StorageFailure } from '../../services/storage/storageErrors';

interface LibraryState extends ScriptListing {
  status: 'loading' | 'ready' | StorageFailure;
}

const initialState: LibraryState = {
  status: 'loading',
  summaries: [],
  restoredCount: 0,
  unreadableScriptIds: [],
};

function removeScript(state: LibraryState, scriptId: string): void {
  state.summaries = state.summaries.filter(summary => summary.id !== scriptId);
  state.unreadableScriptIds = state.unreadableScriptIds.filter(id => id !== scriptId);
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    libraryLoadStarted: () => initialState,
    libraryLoaded: (_state, action: PayloadAction<ScriptListing>): LibraryState => ({
      ...action.payload,
      status: 'ready',
    }),
    libraryLoadFailed: (state, action: PayloadAction<StorageFailure>) => {
      state.status = action.payload;
    },
    restoreNoticeDismissed: state => {
      state.restoredCount = 0;
    },
    summarySaved: (state, action: PayloadAction<ScriptSummary>) => {
      removeScript(state, action.payload.id);
      state.summaries.unshift(action.payload);
    },
    scriptDeleted: (state, action: PayloadAction<string>) => removeScript(state, action.payload),
  },
});

export const {
  libraryLoaded,
  libraryLoadFailed,
  libraryLoadStarted,
  restoreNoticeDismissed,
  scriptDeleted,
  summarySaved,
} = librarySlice.actions;
