import { getDirection, inferElementLanguage } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../i18n/dates';
import { formatEmail } from '../../stores/account/emailAddress';
import { selectElement, selectScript } from '../../stores/openScript/openScriptSelectors';
import { selectNoteReaderEmail } from '../../stores/review/noteSelectors';
import type { Note } from '../../stores/review/reviewRecords';
import { useTheme } from '../../theme/theme';
import { QUOTE_SCALE, ScriptQuote } from '../script/ScriptQuote';
import { ScriptText } from '../script/ScriptText';
import { AppText } from '../ui/AppText';

const QUOTE_LINE_COUNT = 3;

interface NoteContentProps {
  note: Note;
  /** Leaves out the quote of a line that is still in the script. */
  isCompact?: boolean;
}

/** A note's quote, body and author. A detached note's quote is its only context, so it is whole. */
export function NoteContent({ note, isCompact }: NoteContentProps): ReactElement {
  const { t } = useTranslation('review');
  const { direction } = useTheme();
  const now = useNow();
  const readerEmail = useAppSelector(state => selectNoteReaderEmail(state, note));
  const elementLanguage = useAppSelector(state => selectElement(state, note.elementId)?.lang);
  const scriptLanguage = useAppSelector(state => selectScript(state).language);
  const isDetached = elementLanguage === undefined;
  const bodyDirection = getDirection(inferElementLanguage(note.body, scriptLanguage));

  return (
    <>
      {note.quote !== '' && (isDetached || !isCompact) && (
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
      <AppText variant="lead" align={bodyDirection === direction ? 'start' : 'end'} selectable>
        {note.body}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t('notes.byline', {
          email: formatEmail(readerEmail),
          time: formatRelativeTime(new Date(note.createdAt), now),
        })}
      </AppText>
    </>
  );
}
