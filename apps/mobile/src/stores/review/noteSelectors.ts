import { createSelector } from '@reduxjs/toolkit';

import { selectOpenScript, selectSceneNumber } from '../openScript/openScriptSelectors';
import type { AppState } from '../store';
import { selectScriptInvites } from './inviteSelectors';
import type { Note } from './reviewRecords';

const selectScriptNotes = createSelector(
  [(state: AppState) => state.review.records.notes, selectScriptInvites],
  (notes, invites) => {
    const inviteIds = new Set(invites.map(invite => invite.id));
    return notes.filter(note => inviteIds.has(note.inviteId));
  },
);

/** The open script's notes by line and then by age, with detached notes last. */
export const selectOrderedNotes = createSelector(
  [selectScriptNotes, (state: AppState) => selectOpenScript(state).outline.elementIndexes],
  (notes, elementIndexes) => {
    const getIndex = (note: Note): number =>
      elementIndexes.get(note.elementId) ?? elementIndexes.size;
    return [...notes].sort(
      (first, second) =>
        getIndex(first) - getIndex(second) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    );
  },
);

/** The notes that the note sheet steps through: the unresolved ones and the one it shows. */
export const selectSheetNotes = createSelector(
  [selectOrderedNotes, (state: AppState) => state.review.activeNoteId],
  (notes, activeNoteId) =>
    notes.filter(note => note.resolvedAt === null || note.id === activeNoteId),
);

/** The number of unresolved notes by element id. */
export const selectPinCounts = createSelector([selectScriptNotes], notes => {
  const counts = new Map<string, number>();
  for (const { elementId, resolvedAt } of notes) {
    if (resolvedAt === null) counts.set(elementId, (counts.get(elementId) ?? 0) + 1);
  }
  return counts;
});

/** The ids of the scenes that hold an unresolved note. */
export const selectPinnedSceneIds = createSelector(
  [selectPinCounts, (state: AppState) => selectOpenScript(state).outline],
  (pinCounts, { elementIndexes, sceneIds }) => {
    const indexes = [...pinCounts.keys()].flatMap(id => elementIndexes.get(id) ?? []);
    return new Set(indexes.map(index => sceneIds[index]));
  },
);

export const selectUnreadNoteIds = createSelector([selectScriptNotes], notes =>
  notes.filter(note => note.seenAt === null).map(note => note.id),
);

/** Undefined for a detached note and for one before the first heading. */
export function selectNoteSceneNumber(state: AppState, note: Note): string | undefined {
  const { elementIndexes, sceneIds } = selectOpenScript(state).outline;
  const index = elementIndexes.get(note.elementId);
  return index === undefined ? undefined : selectSceneNumber(state, sceneIds[index] ?? null);
}

export function selectNoteReaderEmail(state: AppState, note: Note): string {
  return state.review.records.invites.find(invite => invite.id === note.inviteId)?.email ?? '';
}
