import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { loadLibrary } from '../../stores/library/libraryThunks';
import { CaptureInbox } from '../capture/CaptureInbox';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Screen } from '../ui/Screen';
import { StorageFailureState } from '../ui/StorageFailureState';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryHeader } from './LibraryHeader';
import { LibraryOverview, type LibraryTab } from './LibraryOverview';
import { LibrarySkeleton } from './LibrarySkeleton';
import { NewScriptSheet } from './NewScriptSheet';
import { ScriptList } from './ScriptList';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation(['library', 'capture']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const status = useAppSelector(state => state.library.status);
  const hasScripts = useAppSelector(state => state.library.summaries.length > 0);
  const [tab, setTab] = useState<LibraryTab>('scripts');
  const [query, setQuery] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  function renderContent(): ReactElement {
    if (status === 'loading') return <LibrarySkeleton />;
    if (status !== 'ready') {
      return (
        <StorageFailureState
          title={t('loadFailed')}
          failure={status}
          onRetry={() => dispatch(loadLibrary())}
        />
      );
    }
    const overview = (
      <LibraryOverview tab={tab} onChangeTab={setTab} isSearching={query !== null} />
    );
    if (tab === 'captures') return <CaptureInbox query={query ?? ''} header={overview} />;
    if (hasScripts) return <ScriptList query={query ?? ''} header={overview} />;
    return (
      <>
        {overview}
        <EmptyLibrary onCreate={() => setIsCreating(true)} />
      </>
    );
  }

  const header = (
    <LibraryHeader
      query={query}
      searchLabel={tab === 'captures' ? t('capture:search.field') : t('search.field')}
      onChangeQuery={setQuery}
      hasActions={status === 'ready'}
    />
  );
  const footer = (hasScripts || tab === 'captures') && query === null && (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="flash-outline"
        label={t('capture:action')}
        onPress={() => navigation.navigate('QuickCapture')}
      />
      <Button icon="add" label={t('newScript')} onPress={() => setIsCreating(true)} />
    </ButtonRow>
  );

  return (
    <Screen isWide layout="fixed" header={header} footer={footer}>
      {renderContent()}
      {isCreating && <NewScriptSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
