import { SPACING } from '@fanoos/design-tokens';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RootStackParamList } from '../../core/routes';
import { useAppSelector, useAppStore } from '../../hooks/useAppStore';
import { useReturnToEditor } from '../../hooks/useReturnToEditor';
import { selectOrderedNotes, selectUnreadNoteIds } from '../../stores/review/noteSelectors';
import { markNotesSeen, openNote } from '../../stores/review/noteThunks';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NoteList } from './NoteList';
import { SyncBanner } from './SyncBanner';
import { useReviewRefresh } from './useReviewRefresh';

const TABS = ['open', 'resolved'] as const;

export function ReviewNotesScreen({
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'ReviewNotes'>): ReactElement {
  const { t } = useTranslation('review');
  const store = useAppStore();
  const returnToEditor = useReturnToEditor();
  const notes = useAppSelector(selectOrderedNotes);
  const [tab, setTab] = useState<(typeof TABS)[number]>('open');
  const notesByTab = {
    open: notes.filter(note => note.resolvedAt === null),
    resolved: notes.filter(note => note.resolvedAt !== null),
  };
  useReviewRefresh();
  // Notes count as read on leaving, so that their "New" badges last for the visit.
  useEffect(
    () => () => store.dispatch(markNotesSeen(selectUnreadNoteIds(store.getState()))),
    [store],
  );

  const openManager = (): void => navigation.navigate('ReviewManager', undefined, { pop: true });
  const showInScript = (noteId: string): void => {
    returnToEditor();
    store.dispatch(openNote(noteId));
  };

  const renderContent = (): ReactElement => {
    if (notes.length === 0) {
      return (
        <EmptyState
          icon="chatbubble-outline"
          title={t('notes.emptyTitle')}
          message={t('notes.emptyMessage')}
        >
          <Button label={t('form.title')} onPress={openManager} />
        </EmptyState>
      );
    }
    if (notesByTab[tab].length === 0) {
      return (
        <EmptyState
          icon="checkmark-done"
          title={t(`tabs.${tab}.emptyTitle`)}
          message={t(`tabs.${tab}.emptyMessage`)}
        />
      );
    }
    return <NoteList key={tab} notes={notesByTab[tab]} onShowInScript={showInScript} />;
  };

  const managerButton = (
    <IconButton icon="people-outline" label={t('title')} onPress={openManager} />
  );
  const tabOptions = TABS.map(value => ({
    value,
    label: t(`tabs.${value}.label`, { number: notesByTab[value].length }),
  }));

  return (
    <Screen
      layout="fixed"
      header={<ScreenHeader title={t('notes.title')} action={managerButton} />}
    >
      <View style={styles.controls}>
        <SyncBanner />
        {notes.length > 0 && (
          <SegmentedControl role="tab" options={tabOptions} value={tab} onChange={setTab} />
        )}
      </View>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
