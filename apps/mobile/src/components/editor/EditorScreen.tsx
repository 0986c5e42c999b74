import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootStackParamList } from '../../core/routes';
import { BookScenePane } from '../foldable/BookScenePane';
import { BookSplit } from '../foldable/BookSplit';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';
import { StorageFailureState } from '../ui/StorageFailureState';
import { EditorPane } from './EditorPane';
import { useEditorSession } from './useEditorSession';

/** A heading and the paragraphs of a scene. */
const SKELETON_HEIGHTS = [20, 60, 40, 60, 40];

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
  if (!failure) {
    return (
      <Screen header={<ScreenHeader />}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }
  return (
    <Screen layout="fixed" header={<ScreenHeader />}>
      <StorageFailureState title={t('openFailed')} failure={failure} onRetry={loadScript} />
    </Screen>
  );
}
