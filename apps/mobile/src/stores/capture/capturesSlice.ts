import { exceedsLength, MAX_PASSAGE_LENGTH, timestampSchema } from '@fanoos/screenplay';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { scriptDeleted } from '../library/librarySlice';
import { definePersistedState } from '../saving/persistedState';

const captureSchema = z.object({
  id: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
  usedAt: timestampSchema.nullable(),
  /** Both are set while the capture is attached to a scene. */
  scriptId: z.string().nullable(),
  sceneId: z.string().nullable(),
});

export type Capture = z.infer<typeof captureSchema>;

interface CapturesState {
  /** Newest first. */
  items: Capture[];
  /** The text in the Quick Capture field. It is autosaved, so that a kill does not lose it. */
  draft: string;
}

const initialState: CapturesState = { items: [], draft: '' };

export function isValidCaptureText(text: string): boolean {
  return text.trim() !== '' && !exceedsLength(text, MAX_PASSAGE_LENGTH);
}

export const capturesSlice = createSlice({
  name: 'captures',
  initialState,
  reducers: {
    capturesLoaded: (state, action: PayloadAction<Capture[]>) => {
      state.items = action.payload;
    },
    draftChanged: (state, action: PayloadAction<string>) => {
      state.draft = action.payload;
    },
    draftSaved: (state, action: PayloadAction<Pick<Capture, 'id' | 'createdAt'>>) => {
      const text = state.draft.trim();
      state.items.unshift({ ...action.payload, text, usedAt: null, scriptId: null, sceneId: null });
      state.draft = '';
    },
    captureChanged: (state, action: PayloadAction<Pick<Capture, 'id'> & Partial<Capture>>) => {
      const capture = state.items.find(({ id }) => id === action.payload.id);
      if (capture) Object.assign(capture, action.payload);
    },
    captureDeleted: (state, action: PayloadAction<string>) => {
      state.items = state.items.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers: builder => {
    builder.addCase(scriptDeleted, (state, { payload: scriptId }) => {
      for (const capture of state.items) {
        if (capture.scriptId === scriptId)
          Object.assign(capture, { scriptId: null, sceneId: null });
      }
    });
  },
});

export const { captureChanged, captureDeleted, draftChanged, draftSaved } = capturesSlice.actions;

/** In the order of writing: a kill between the two must leave the text in the draft or the list. */
export const PERSISTED_CAPTURE_STATES = [
  definePersistedState({
    key: 'captures',
    schema: z.array(captureSchema),
    selectValue: state => state.captures.items,
    createLoadedAction: capturesSlice.actions.capturesLoaded,
  }),
  definePersistedState({
    key: 'capture-draft',
    schema: z.string(),
    selectValue: state => state.captures.draft,
    createLoadedAction: draftChanged,
  }),
];
