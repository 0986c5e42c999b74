import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '../../core/routes';
import { BookScenePane } from '../foldable/BookScenePane';
import { BookSplit } from '../foldable/BookSplit';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StorageFailureState } from '../ui/StorageFailureState';
import { EditorPane } from './EditorPane';
import { EditorSkeleton } from './EditorSkeleton';
import { useEditorSession } from './useEditorSession';

export function EditorScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'Editor'>): ReactElement {
  const { t } = useTranslation('editor');
  const { scriptId, startsWriting = false } = route.params;
  const { isOpen, failure, loadScript } = useEditorSession(scriptId, startsWriting);

  if (isOpen) {
    return (
      <BookSplit key={scriptId} secondPane={<BookScenePane />}>
        <EditorPane />
      </BookSplit>
    );
  }
  return (
    <BookSplit>
      <Screen isWide={!failure} layout="fixed" header={<ScreenHeader />}>
        {failure ? (
          <StorageFailureState title={t('openFailed')} failure={failure} onRetry={loadScript} />
        ) : (
          <EditorSkeleton />
        )}
      </Screen>
    </BookSplit>
  );
}
