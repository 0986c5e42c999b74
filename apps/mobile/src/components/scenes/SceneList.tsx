import { SPACING } from '@fanoos/design-tokens';
import type { SceneEntry } from '@fanoos/screenplay';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../ui/EmptyState';
import { GroupedList } from '../ui/GroupedList';
import { SearchField } from '../ui/SearchField';
import { filterScenes } from './filterScenes';
import { NoScenes } from './NoScenes';
import { SceneRow } from './SceneRow';

/** Rows shown above the current scene when the list opens. */
const CONTEXT_ROW_COUNT = 3;

interface SceneListProps {
  scenes: readonly SceneEntry[];
  currentSceneId: string | null;
  onPressScene: (scene: SceneEntry) => void;
  onShowMenu?: (scene: SceneEntry) => void;
  /** Shown between the search field and the rows. */
  children?: ReactNode;
}

/** The open script's scenes, searchable by number or heading. The search key takes the first. */
export function SceneList({
  scenes,
  currentSceneId,
  onPressScene,
  onShowMenu,
  children,
}: SceneListProps): ReactElement {
  const { t } = useTranslation('scenes');
  const [query, setQuery] = useState('');
  const shownScenes = filterScenes(scenes, query);
  const currentIndex = query === '' ? scenes.findIndex(scene => scene.id === currentSceneId) : 0;

  const pressFirstMatch = (): void => {
    const [firstMatch] = shownScenes;
    if (query !== '' && firstMatch) onPressScene(firstMatch);
  };

  function renderRows(): ReactElement {
    if (scenes.length === 0) return <NoScenes />;
    if (shownScenes.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
        />
      );
    }
    return (
      <GroupedList
        // A new query starts at the top of its results.
        key={query}
        items={shownScenes}
        keyExtractor={scene => scene.id}
        initialScrollIndex={Math.max(0, currentIndex - CONTEXT_ROW_COUNT)}
        renderRow={scene => (
          <SceneRow
            scene={scene}
            isCurrent={scene.id === currentSceneId}
            onPress={() => onPressScene(scene)}
            onShowMenu={onShowMenu && (() => onShowMenu(scene))}
          />
        )}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        {scenes.length > 0 && (
          <SearchField
            label={t('search.field')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={pressFirstMatch}
          />
        )}
        {children}
      </View>
      {renderRows()}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
