import type { NoteRequest, ReviewNote } from '@fanoos/api-types';
import { inferElementLanguage } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineNotes } from './LineNotes';

interface DetachedNotesProps {
  sentNotes: ReviewNote[];
  unsentNotes: NoteRequest[];
  selectedElementId: string | null;
  onSelect: (elementId: string | null) => void;
}

/** Notes whose lines are absent from the latest draft. */
export function DetachedNotes({
  sentNotes,
  unsentNotes,
  selectedElementId,
  onSelect,
}: DetachedNotesProps): ReactElement | null {
  const { t, i18n } = useTranslation();
  const quoteByElementId = new Map(
    [...sentNotes, ...unsentNotes].map(note => [note.elementId, note.quote]),
  );
  if (quoteByElementId.size === 0) return null;

  return (
    <section className="detached-notes" dir={i18n.dir()} aria-label={t('notes.detached')}>
      <h2>{t('notes.detached')}</h2>
      {Array.from(quoteByElementId, ([elementId, quote]) => (
        <LineNotes
          key={elementId}
          elementId={elementId}
          lineText={quote}
          language={inferElementLanguage(quote, 'en')}
          sentNotes={sentNotes.filter(note => note.elementId === elementId)}
          isSelected={elementId === selectedElementId}
          onSelect={onSelect}
        />
      ))}
    </section>
  );
}
