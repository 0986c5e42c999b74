import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentNotes } from '../hooks/useUnsentNotes';
import { NoteCard } from './notes/NoteCard';
import { MessagePage } from './ui/MessagePage';

/** Unsent notes are shown, without their quotes, so that the reader can pass them on. */
export function EndedPage(): ReactElement {
  const { t } = useTranslation();
  const { unsentNotes } = useUnsentNotes();
  return (
    <MessagePage title={t('ended.title')} message={t('ended.message')}>
      {unsentNotes.map(note => (
        <NoteCard key={note.id} body={note.body} status={t('notes.unsent')} />
      ))}
    </MessagePage>
  );
}
