import { takeDraftSchema } from '@fanoos/screenplay';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { libraryLoaded, scriptDeleted } from '../library/librarySlice';
import { definePersistedState } from '../saving/persistedState';

const deskSessionSchema = z.object({
  scriptId: z.string(),
  shootDate: z.iso.date(),
  lastActivityAt: z.iso.datetime(),
  sceneId: z.string().nullable(),
  shotId: z.string().nullable(),
  /** The fields typed so far, by the shot's id for a new take and by the take's id for an edit. */
  takeDrafts: z.record(z.string(), takeDraftSchema.partial()),
});

/** The resumable state of one script's desk. It stays on this device. */
export type DeskSession = z.infer<typeof deskSessionSchema>;

const initialState: DeskSession[] = [];

function removeSessions(
  sessions: DeskSession[],
  isRemoved: (scriptId: string) => boolean,
): DeskSession[] {
  const remainingSessions = sessions.filter(session => !isRemoved(session.scriptId));
  // An unchanged reference is not written to storage.
  return remainingSessions.length === sessions.length ? sessions : remainingSessions;
}

export const deskSessionsSlice = createSlice({
  name: 'deskSessions',
  initialState,
  reducers: {
    deskSessionsLoaded: (_state, action: PayloadAction<DeskSession[]>) => action.payload,
    deskSessionChanged: (state, { payload }: PayloadAction<DeskSession>) => [
      ...removeSessions(state, scriptId => scriptId === payload.scriptId),
      payload,
    ],
  },
  extraReducers: builder =>
    builder
      .addCase(scriptDeleted, (state, { payload }) =>
        removeSessions(state, scriptId => scriptId === payload),
      )
      // Covers a deletion that start-up finished after a kill.
      .addCase(libraryLoaded, (state, { payload: { summaries, unreadableScriptIds } }) => {
        const scriptIds = [...summaries.map(summary => summary.id), ...unreadableScriptIds];
        return removeSessions(state, scriptId => !scriptIds.includes(scriptId));
      }),
});

export const { deskSessionChanged } = deskSessionsSlice.actions;

export const persistedDeskSessions = definePersistedState({
  key: 'desk-sessions',
  schema: z.array(deskSessionSchema),
  selectValue: state => state.deskSessions,
  createLoadedAction: deskSessionsSlice.actions.deskSessionsLoaded,
});
