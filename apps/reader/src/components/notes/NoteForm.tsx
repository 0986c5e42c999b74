import { replaceInvalidCharacters } from '@fanoos/api-types';
import { countCodePoints, MAX_PASSAGE_LENGTH, type Language } from '@fanoos/screenplay';
import {
  useEffect,
  useRef,
  type KeyboardEvent,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useSendNote } from '../../hooks/useNotes';
import { useUnsentNotes } from '../../hooks/useUnsentNotes';
import { Button } from '../ui/Button';
import { ErrorMessage } from '../ui/ErrorMessage';
import { NoteQuote } from './NoteQuote';

interface NoteFormProps {
  elementId: string;
  lineText: string;
  language: Language;
  onClose: () => void;
}

export function NoteForm({ elementId, lineText, language, onClose }: NoteFormProps): ReactElement {
  const { t } = useTranslation();
  const { unsentNotes, saveUnsentNote } = useUnsentNotes();
  const submission = useSendNote();
  const formRef = useRef<HTMLFormElement>(null);
  useEffect(() => {
    formRef.current?.scrollIntoView({ block: 'nearest' });
  }, []);

  const note = unsentNotes.find(unsentNote => unsentNote.elementId === elementId);
  const body = note?.body ?? '';
  const quote = note?.quote ?? Array.from(lineText).slice(0, MAX_PASSAGE_LENGTH).join('');
  const length = countCodePoints(body);
  const isTooLong = length > MAX_PASSAGE_LENGTH;
  const canSend = body.trim() !== '' && !isTooLong && !submission.isPending;

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    if (!note || !canSend) return;
    submission.mutate({ ...note, body: replaceInvalidCharacters(body) }, { onSuccess: onClose });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.nativeEvent.isComposing) return;
    if (event.key === 'Escape') onClose();
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) handleSubmit(event);
  }

  return (
    <form
      ref={formRef}
      className="note-card note-form"
      onSubmit={handleSubmit}
      onKeyDown={handleKeyDown}
    >
      <NoteQuote text={quote} language={language} />
      <div>
        <textarea
          aria-label={t('notes.label')}
          aria-invalid={isTooLong}
          placeholder={t('notes.label')}
          dir={body ? 'auto' : undefined}
          rows={4}
          autoFocus
          readOnly={submission.isPending}
          value={body}
          onFocus={event => event.target.setSelectionRange(body.length, body.length)}
          // The server stores one note for each id. Edited text takes a new id, or else a retry
          // after a lost response would drop the edit.
          onChange={event =>
            saveUnsentNote({ id: createUuid(), elementId, quote, body: event.target.value })
          }
        />
      </div>
      <ErrorMessage error={submission.error} />
      <footer>
        <span className="metadata">
          <bdi dir="ltr">
            {length} / {MAX_PASSAGE_LENGTH}
          </bdi>
        </span>
        <div className="note-actions">
          <Button variant="text" onClick={onClose}>
            {t('notes.cancel')}
          </Button>
          <Button type="submit" disabled={!canSend}>
            {t('notes.send')}
          </Button>
        </div>
      </footer>
    </form>
  );
}
