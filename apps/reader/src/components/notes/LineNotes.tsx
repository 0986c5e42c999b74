import type { ReviewNote } from '@fanoos/api-types';
import type { Language } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentNotes } from '../../hooks/useUnsentNotes';
import { formatRelativeTime } from '../../i18n/dates';
import { focusLine } from '../script/lineFocus';
import { Button } from '../ui/Button';
import { NoteCard } from './NoteCard';
import { NoteForm } from './NoteForm';
import { NoteQuote } from './NoteQuote';

interface LineNotesProps {
  elementId: string;
  lineText: string;
  language: Language;
  sentNotes: ReviewNote[];
  isSelected: boolean;
  onSelect: (elementId: string | null) => void;
}

/** The sent notes of one line, followed by its form or its unsent note. */
export function LineNotes({
  elementId,
  lineText,
  language,
  sentNotes,
  isSelected,
  onSelect,
}: LineNotesProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { unsentNotes, deleteUnsentNote } = useUnsentNotes();
  const unsentNote = unsentNotes.find(note => note.elementId === elementId);

  function closeForm(): void {
    onSelect(null);
    focusLine(elementId, 'nearest');
  }

  return (
    <div className="line-notes">
      <div dir={i18n.dir()}>
        {sentNotes.map(note => (
          <NoteCard
            key={note.id}
            quote={<NoteQuote text={note.quote} language={language} />}
            body={note.body}
            status={t('notes.sent', { time: formatRelativeTime(note.createdAt, i18n.language) })}
          />
        ))}
        {isSelected && (
          <NoteForm
            elementId={elementId}
            lineText={lineText}
            language={language}
            onClose={closeForm}
          />
        )}
        {!isSelected && unsentNote && (
          <NoteCard
            quote={<NoteQuote text={unsentNote.quote} language={language} />}
            body={unsentNote.body}
            status={t('notes.unsent')}
            actions={
              <>
                <Button variant="text" onClick={() => deleteUnsentNote(unsentNote.id)}>
                  {t('notes.discard')}
                </Button>
                <Button variant="text" onClick={() => onSelect(elementId)}>
                  {t('notes.continue')}
                </Button>
              </>
            }
          />
        )}
      </div>
    </div>
  );
}
