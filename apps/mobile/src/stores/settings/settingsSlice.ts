import { languageSchema } from '@fanoos/screenplay';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { definePersistedState } from '../saving/persistedState';

const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  /** Null follows the device. */
  interfaceLanguage: languageSchema.nullable(),
  scriptTextScale: z.number().positive(),
  hapticsEnabled: z.boolean(),
});

type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  theme: 'system',
  interfaceLanguage: null,
  scriptTextScale: 1,
  hapticsEnabled: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const persistedSettings = definePersistedState({
  key: 'settings',
  schema: settingsSchema,
  selectValue: state => state.settings,
  createLoadedAction: settingsChanged,
});
