import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SaveStatus = 'saved' | 'pending' | 'failed';

export const saveStatusSlice = createSlice({
  name: 'saveStatus',
  initialState: (): SaveStatus => 'saved',
  reducers: {
    saveStatusChanged: (_status, action: PayloadAction<SaveStatus>) => action.payload,
  },
});

export const { saveStatusChanged } = saveStatusSlice.actions;
