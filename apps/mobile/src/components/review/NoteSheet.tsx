import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppStore';
import { openNote, reopenNote, resolveNote } from '../../stores/review/noteThunks';
import type { Note } from '../../stores/review/reviewRecords';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { NoteContent } from './NoteContent';
import { useActiveNote } from './useActiveNote';

export function NoteSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation('review');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { note, previousNote, nextNote, caption } = useActiveNote();
  if (!note) return null;

  const showNote = (otherNote: Note | undefined): void =>
    otherNote ? dispatch(openNote(otherNote.id)) : onClose();

  const showAllNotes = (): void => {
    onClose();
    navigation.navigate('ReviewNotes');
  };

  const resolveAndContinue = (): void => {
    dispatch(resolveNote(note.id));
    showNote(nextNote ?? previousNote);
  };

  return (
    <Sheet isBackdropClear onClose={onClose}>
      <View style={styles.note}>
        <View style={styles.header}>
          <AppText role="heading" variant="metadata" color="accentText" style={styles.caption}>
            {caption}
          </AppText>
          <IconButton
            icon="chevron-up"
            label={t('notes.previous')}
            isDisabled={!previousNote}
            onPress={() => showNote(previousNote)}
          />
          <IconButton
            icon="chevron-down"
            label={t('notes.next')}
            isDisabled={!nextNote}
            onPress={() => showNote(nextNote)}
          />
        </View>
        <NoteContent note={note} />
      </View>
      <ButtonRow>
        <Button variant="secondary" label={t('notes.all')} onPress={showAllNotes} />
        {note.resolvedAt === null ? (
          <Button icon="checkmark" label={t('notes.resolve')} onPress={resolveAndContinue} />
        ) : (
          <Button label={t('notes.reopen')} onPress={() => dispatch(reopenNote(note.id))} />
        )}
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { flex: 1 },
});
