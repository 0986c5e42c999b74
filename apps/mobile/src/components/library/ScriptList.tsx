import { SPACING } from '@fanoos/design-tokens';
import { toComparisonKey } from '@fanoos/screenplay';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { usePaneWidth } from '../../hooks/usePosture';
import type { ScriptSummary } from '../../services/scripts/scriptSummary';
import { selectScriptSummaries } from '../../stores/library/librarySelectors';
import { validateTitle } from '../../stores/library/scriptTitle';
import { EmptyState } from '../ui/EmptyState';
import { MenuSheet } from '../ui/MenuSheet';
import { PromptSheet } from '../ui/PromptSheet';
import { ScriptRow } from './ScriptRow';
import { useScriptActions } from './useScriptActions';

const MIN_COLUMN_WIDTH = 360;
const CELL_PADDING = 6;

interface ScriptListProps {
  query: string;
  /** Scrolls with the rows. */
  header: ReactElement;
}

export function ScriptList({ query, header }: ScriptListProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const actions = useScriptActions();
  const now = useNow();
  const columnCount = Math.max(1, Math.floor(usePaneWidth() / MIN_COLUMN_WIDTH));
  const [menuTarget, setMenuTarget] = useState<ScriptSummary | null>(null);
  const [renameTarget, setRenameTarget] = useState<ScriptSummary | null>(null);
  const queryKey = toComparisonKey(query);
  const summaries = useAppSelector(selectScriptSummaries).filter(summary =>
    toComparisonKey(summary.title).includes(queryKey),
  );

  return (
    <>
      <FlashList
        data={summaries}
        numColumns={columnCount}
        keyExtractor={summary => summary.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        }
        renderItem={({ item: summary }) => (
          <View style={styles.cell}>
            <ScriptRow
              summary={summary}
              now={now}
              onOpen={() => actions.openEditor(summary)}
              onShowMenu={() => setMenuTarget(summary)}
              onDelete={() => actions.requestDelete(summary)}
            />
          </View>
        )}
      />
      {menuTarget && (
        <MenuSheet
          title={menuTarget.title}
          onClose={() => setMenuTarget(null)}
          items={[
            {
              icon: 'create-outline',
              title: t('common:actions.rename'),
              onPress: () => setRenameTarget(menuTarget),
            },
            {
              icon: 'copy-outline',
              title: t('duplicate'),
              onPress: () => actions.requestDuplicate(menuTarget),
            },
            {
              icon: 'trash-outline',
              title: t('common:actions.delete'),
              isDestructive: true,
              onPress: () => actions.requestDelete(menuTarget),
            },
          ]}
        />
      )}
      {renameTarget && (
        <PromptSheet
          title={t('renameTitle')}
          label={t('titleField.label')}
          initialValue={renameTarget.title}
          submitLabel={t('common:actions.save')}
          validate={validateTitle}
          onSubmit={title => actions.requestRename(renameTarget, title)}
          onClose={() => setRenameTarget(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING },
  header: { marginHorizontal: CELL_PADDING - SPACING.lg },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 10 },
});
