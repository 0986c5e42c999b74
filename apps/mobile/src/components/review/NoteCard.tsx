import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectNoteSceneNumber } from '../../stores/review/noteSelectors';
import { reopenNote, resolveNote } from '../../stores/review/noteThunks';
import type { Note } from '../../stores/review/reviewRecords';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { NoteContent } from './NoteContent';

interface NoteCardProps {
  note: Note;
  /** Absent for a detached note. */
  onShowInScript?: (noteId: string) => void;
}

export function NoteCard({ note, onShowInScript }: NoteCardProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const dispatch = useAppDispatch();
  const sceneNumber = useAppSelector(state => selectNoteSceneNumber(state, note));
  const isUnread = note.seenAt === null;

  return (
    <Card isRaised style={styles.card}>
      {(sceneNumber !== undefined || isUnread) && (
        <View style={styles.header}>
          {sceneNumber !== undefined && (
            <AppText variant="metadata" color="accentText">
              {t('common:sceneNumber', { number: sceneNumber })}
            </AppText>
          )}
          {isUnread && <Badge tone="accent" label={t('notes.new')} />}
        </View>
      )}
      <NoteContent note={note} />
      <ChipGroup>
        {onShowInScript && (
          <Chip
            tone="accent"
            label={t('notes.showInScript')}
            onPress={() => onShowInScript(note.id)}
          />
        )}
        {note.resolvedAt === null ? (
          <Chip
            icon="checkmark"
            label={t('notes.resolve')}
            onPress={() => dispatch(resolveNote(note.id))}
          />
        ) : (
          <Chip label={t('notes.reopen')} onPress={() => dispatch(reopenNote(note.id))} />
        )}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.sm, marginBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
