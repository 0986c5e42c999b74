import { SPACING } from '@fanoos/design-tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { pickAndImportFile } from '../../stores/library/importThunks';
import { selectScriptSummaries } from '../../stores/library/librarySelectors';
import { loadLibrary } from '../../stores/library/libraryThunks';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { ContinueCard } from './ContinueCard';
import { LibraryHeader } from './LibraryHeader';
import { LibraryNotices } from './LibraryNotices';
import { NewScriptSheet } from './NewScriptSheet';
import { ScriptList } from './ScriptList';
import { useScriptActions } from './useScriptActions';

/** The Continue card, the tabs and three rows. */
const SKELETON_HEIGHTS = [136, 40, 84, 84, 84];

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const dispatch = useAppDispatch();
  const { openEditor } = useScriptActions();
  const status = useAppSelector(state => state.library.status);
  const [lastDraft] = useAppSelector(selectScriptSummaries);
  const [query, setQuery] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  const newScriptButton = (
    <Button icon="add" label={t('newScript')} onPress={() => setIsCreating(true)} />
  );
  const overview = (
    <View style={styles.overview}>
      <LibraryNotices />
      {lastDraft && query === null && (
        <ContinueCard summary={lastDraft} onPress={() => openEditor(lastDraft)} />
      )}
    </View>
  );

  function renderContent(): ReactElement {
    if (status === 'loading') {
      return (
        <View style={styles.overview}>
          <Skeleton heights={SKELETON_HEIGHTS} />
        </View>
      );
    }
    if (status !== 'ready') {
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('loadFailed')}
          message={t(`common:storage.${status}`)}
        >
          <Button label={t('common:actions.retry')} onPress={() => dispatch(loadLibrary())} />
        </EmptyState>
      );
    }
    if (lastDraft) return <ScriptList query={query ?? ''} header={overview} />;
    return (
      <>
        {overview}
        <EmptyState
          icon="document-text-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        >
          {newScriptButton}
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('import.action')}
            onPress={() => dispatch(pickAndImportFile())}
          />
        </EmptyState>
      </>
    );
  }

  return (
    <Screen
      isWide
      layout="fixed"
      header={
        <LibraryHeader query={query} onChangeQuery={setQuery} hasActions={status === 'ready'} />
      }
      footer={lastDraft && query === null && <ButtonRow>{newScriptButton}</ButtonRow>}
    >
      {renderContent()}
      {isCreating && <NewScriptSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
