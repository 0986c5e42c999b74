import { SPACING } from '@fanoos/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// React Native's own ScrollView loses its drag to the sheet's gesture on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { useAppDispatch } from '../../hooks/useAppStore';
import { openNote, reopenNote, resolveNote } from '../../stores/review/noteThunks';
import type { Note } from '../../stores/review/reviewRecords';
import { AppText, COMPACT_FONT_SCALE_LIMIT } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { NoteContent } from './NoteContent';
import { useActiveNote } from './useActiveNote';
import { useNoteSheetLayout } from './useNoteSheetLayout';

export function NoteSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const { t } = useTranslation('review');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { note, previousNote, nextNote, caption } = useActiveNote();
  const { isCompact, maxHeight } = useNoteSheetLayout();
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

  const mainAction =
    note.resolvedAt === null
      ? ({ icon: 'checkmark', label: t('notes.resolve'), onPress: resolveAndContinue } as const)
      : ({
          icon: 'refresh',
          label: t('notes.reopen'),
          onPress: () => dispatch(reopenNote(note.id)),
        } as const);

  return (
    <Sheet isBackdropClear onClose={onClose}>
      <View style={[styles.content, { maxHeight }]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="metadata"
            color="accentText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.caption}
          >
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
          {isCompact && (
            <>
              <IconButton
                icon="chatbubbles-outline"
                label={t('notes.all')}
                onPress={showAllNotes}
              />
              <IconButton {...mainAction} color="accentText" />
            </>
          )}
        </View>
        <ScrollView
          key={note.id}
          persistentScrollbar
          style={styles.scrollView}
          contentContainerStyle={styles.note}
        >
          <NoteContent note={note} isCompact={isCompact} />
        </ScrollView>
        {!isCompact && (
          <ButtonRow>
            <Button variant="secondary" label={t('notes.all')} onPress={showAllNotes} />
            <Button {...mainAction} />
          </ButtonRow>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  // Yoga would otherwise stretch a short note to maxHeight.
  scrollView: { flexGrow: 0 },
  note: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  caption: { flex: 1 },
});
