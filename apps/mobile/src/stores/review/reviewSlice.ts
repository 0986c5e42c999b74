import type { ReviewNote } from '@fanoos/api-types';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { scriptDeleted } from '../library/librarySlice';
import { definePersistedState } from '../saving/persistedState';
import { reviewRecordsSchema, type Invite, type ReviewRecords } from './reviewRecords';

interface ReviewState {
  records: ReviewRecords;
  /** The note that the editor's note sheet shows. */
  activeNoteId: string | null;
  hasSyncFailed: boolean;
}

const initialState: ReviewState = {
  records: { invites: [], notes: [], deletedScriptIds: [] },
  activeNoteId: null,
  hasSyncFailed: false,
};

export const reviewSlice = createSlice({
  name: 'review',
  initialState,
  reducers: {
    recordsLoaded: (state, action: PayloadAction<ReviewRecords>) => {
      state.records = action.payload;
    },
    invitesReceived: ({ records }, action: PayloadAction<Invite[]>) => {
      for (const invite of action.payload) {
        const storedInvite = records.invites.find(({ id }) => id === invite.id);
        if (!storedInvite) records.invites.push(invite);
        // Closing is final, so a response that was overtaken by it is ignored.
        else if (storedInvite.status !== 'closed') Object.assign(storedInvite, invite);
      }
    },
    notesReceived: ({ records }, action: PayloadAction<ReviewNote[]>) => {
      const storedIds = new Set(records.notes.map(note => note.id));
      for (const note of action.payload) {
        const invite = records.invites.find(({ id }) => id === note.inviteId);
        // A reader's browser chooses note.id, so it is unique only within the invite.
        const id = `${note.inviteId}/${note.id}`;
        if (!invite || storedIds.has(id)) continue;
        records.notes.push({ ...note, id, seenAt: null, resolvedAt: null });
        invite.noteCount = Math.max(invite.noteCount, note.sequence);
      }
    },
    notesSeen: ({ records }, { payload }: PayloadAction<{ noteIds: string[]; seenAt: string }>) => {
      const noteIds = new Set(payload.noteIds);
      for (const note of records.notes) {
        if (noteIds.has(note.id)) note.seenAt ??= payload.seenAt;
      }
    },
    noteResolutionChanged: (
      { records },
      { payload }: PayloadAction<{ noteId: string; resolvedAt: string | null }>,
    ) => {
      const note = records.notes.find(({ id }) => id === payload.noteId);
      if (note) note.resolvedAt = payload.resolvedAt;
    },
    noteActivated: (state, action: PayloadAction<string>) => {
      state.activeNoteId = action.payload;
    },
    deletionQueued: ({ records }, { payload: scriptId }: PayloadAction<string>) => {
      records.deletedScriptIds.push(scriptId);
    },
    deletionFinished: ({ records }, { payload: scriptId }: PayloadAction<string>) => {
      removeNotes(records, scriptId);
      records.invites = records.invites.filter(invite => invite.scriptId !== scriptId);
      records.deletedScriptIds = records.deletedScriptIds.filter(id => id !== scriptId);
    },
    syncFinished: (state, action: PayloadAction<{ hasFailed: boolean }>) => {
      state.hasSyncFailed = action.payload.hasFailed;
    },
  },
  extraReducers: builder => {
    // Open invites stay until the server has closed them.
    builder.addCase(scriptDeleted, ({ records }, { payload: scriptId }) => {
      if (!records.invites.some(invite => invite.scriptId === scriptId)) return;
      removeNotes(records, scriptId);
      records.invites = records.invites.filter(
        invite => invite.scriptId !== scriptId || invite.status !== 'closed',
      );
    });
  },
});

function removeNotes(records: ReviewRecords, scriptId: string): void {
  const inviteIds = records.invites
    .filter(invite => invite.scriptId === scriptId)
    .map(({ id }) => id);
  records.notes = records.notes.filter(note => !inviteIds.includes(note.inviteId));
}

export const {
  deletionFinished,
  deletionQueued,
  invitesReceived,
  noteActivated,
  noteResolutionChanged,
  notesReceived,
  notesSeen,
  syncFinished,
} = reviewSlice.actions;

export const persistedReviews = definePersistedState({
  key: 'reviews',
  schema: reviewRecordsSchema,
  selectValue: state => state.review.records,
  createLoadedAction: reviewSlice.actions.recordsLoaded,
});
