import { SPACING } from '@fanoos/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { selectOpenScript } from '../../stores/openScript/openScriptSelectors';
import type { Note } from '../../stores/review/reviewRecords';
import { AppText } from '../ui/AppText';
import { ListCell } from '../ui/ListCell';
import { SectionLabel } from '../ui/SectionLabel';
import { NoteCard } from './NoteCard';

interface NoteListProps {
  /** With the detached notes last. */
  notes: Note[];
  onShowInScript: (noteId: string) => void;
}

export function NoteList({ notes, onShowInScript }: NoteListProps): ReactElement {
  const { t } = useTranslation('review');
  const elementIndexes = useAppSelector(state => selectOpenScript(state).outline.elementIndexes);
  const isDetached = (note: Note): boolean => !elementIndexes.has(note.elementId);
  const firstDetachedNote = notes.find(isDetached);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={notes}
      keyExtractor={note => note.id}
      contentContainerStyle={styles.content}
      renderItem={({ item: note }) => (
        <>
          {note === firstDetachedNote && (
            <View style={styles.sectionHeader}>
              <SectionLabel>{t('notes.detached')}</SectionLabel>
              <AppText variant="caption" color="secondaryText">
                {t('notes.detachedHint')}
              </AppText>
            </View>
          )}
          <NoteCard note={note} onShowInScript={isDetached(note) ? undefined : onShowInScript} />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sectionHeader: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
