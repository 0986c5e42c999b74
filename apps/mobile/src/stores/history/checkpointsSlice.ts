import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Checkpoint } from '../../services/checkpoints/checkpointRecords';
import type { StorageFailure } from '../../services/storage/storageErrors';
import { scriptOpened } from '../openScript/openScriptActions';

/** The checkpoints of the open script, newest first. */
interface CheckpointsState {
  status: 'loading' | 'ready' | StorageFailure;
  items: Checkpoint[];
}

const initialState: CheckpointsState = { status: 'loading', items: [] };

export const checkpointsSlice = createSlice({
  name: 'checkpoints',
  initialState,
  reducers: {
    checkpointsLoaded: (_state, action: PayloadAction<Checkpoint[]>): CheckpointsState => ({
      status: 'ready',
      items: action.payload,
    }),
    checkpointsLoadFailed: (state, action: PayloadAction<StorageFailure>) => {
      state.status = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(scriptOpened, () => initialState);
  },
});

export const { checkpointsLoaded, checkpointsLoadFailed } = checkpointsSlice.actions;
