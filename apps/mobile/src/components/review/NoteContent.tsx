import { inferElementLanguage } from '@fanoos/screenplay';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../i18n/dates';
import { selectElement, selectScript } from '../../stores/openScript/openScriptSelectors';
import { selectNoteReaderEmail } from '../../stores/review/noteSelectors';
import type { Note } from '../../stores/review/reviewRecords';
import { QUOTE_SCALE, ScriptQuote } from '../script/ScriptQuote';
import { ScriptText } from '../script/ScriptText';
import { AppText } from '../ui/AppText';

const QUOTE_LINE_COUNT = 3;

/** A note's quote, body and author. A detached note's quote is its only context, so it is whole. */
export function NoteContent({ note }: { note: Note }): ReactElement {
  const now = useNow();
  const readerEmail = useAppSelector(state => selectNoteReaderEmail(state, note));
  const elementLanguage = useAppSelector(state => selectElement(state, note.elementId)?.lang);
  const scriptLanguage = useAppSelector(state => selectScript(state).language);
  const isDetached = elementLanguage === undefined;

  return (
    <>
      {note.quote !== '' && (
        <ScriptQuote>
          <ScriptText
            text={note.quote}
            lang={elementLanguage ?? inferElementLanguage(note.quote, scriptLanguage)}
            scale={QUOTE_SCALE}
            color="secondaryText"
            numberOfLines={isDetached ? undefined : QUOTE_LINE_COUNT}
          />
        </ScriptQuote>
      )}
      <AppText variant="lead" selectable>
        {note.body}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {`${readerEmail} · ${formatRelativeTime(new Date(note.createdAt), now)}`}
      </AppText>
    </>
  );
}
