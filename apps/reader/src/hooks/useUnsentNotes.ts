import type { NoteRequest } from '@fanoos/api-types';
import { useLocalStorage } from 'usehooks-ts';

import { useApi } from './useApi';

interface UnsentNotes {
  /** At most one for each line; the most recently edited is last. */
  unsentNotes: NoteRequest[];
  saveUnsentNote: (note: NoteRequest) => void;
  deleteUnsentNote: (noteId: string) => void;
}

const NO_NOTES: NoteRequest[] = [];

/** Keeps what the reader has typed across failures and reloads, until the server has it. */
export function useUnsentNotes(): UnsentNotes {
  const [unsentNotes, setUnsentNotes] = useLocalStorage(`unsent:${useApi().inviteId}`, NO_NOTES);
  return {
    unsentNotes,
    saveUnsentNote(note) {
      setUnsentNotes(notes => {
        const otherNotes = notes.filter(({ elementId }) => elementId !== note.elementId);
        return note.body === '' ? otherNotes : [...otherNotes, note];
      });
    },
    deleteUnsentNote(noteId) {
      setUnsentNotes(notes => notes.filter(({ id }) => id !== noteId));
    },
  };
}
