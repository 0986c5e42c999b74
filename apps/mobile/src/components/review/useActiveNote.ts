import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { highlightChanged, jumpRequested } from '../../stores/editor/editorSlice';
import { selectElement } from '../../stores/openScript/openScriptSelectors';
import { selectNoteSceneNumber, selectSheetNotes } from '../../stores/review/noteSelectors';
import type { Note } from '../../stores/review/reviewRecords';

interface ActiveNote {
  note: Note | undefined;
  previousNote: Note | undefined;
  nextNote: Note | undefined;
  /** Such as "Note 1 of 2 · Scene 12". */
  caption: string;
}

/** Returns the note that the sheet shows, and keeps its line highlighted and in view. */
export function useActiveNote(): ActiveNote {
  const { t } = useTranslation(['review', 'common']);
  const dispatch = useAppDispatch();
  const notes = useAppSelector(selectSheetNotes);
  const activeNoteId = useAppSelector(state => state.review.activeNoteId);
  const index = notes.findIndex(({ id }) => id === activeNoteId);
  const note = notes[index];
  const elementId = useAppSelector(state => note && selectElement(state, note.elementId)?.id);
  const sceneNumber = useAppSelector(state => note && selectNoteSceneNumber(state, note));

  useEffect(() => {
    if (elementId === undefined) return;
    dispatch(jumpRequested(elementId));
    dispatch(highlightChanged(elementId));
    return () => void dispatch(highlightChanged(null));
  }, [dispatch, elementId]);

  const captionParts: string[] = [t('notes.position', { number: index + 1, total: notes.length })];
  if (sceneNumber) captionParts.push(t('common:sceneNumber', { number: sceneNumber }));
  if (elementId === undefined) captionParts.push(t('notes.detached'));

  return {
    note,
    previousNote: notes[index - 1],
    nextNote: notes[index + 1],
    caption: captionParts.join(' · '),
  };
}
