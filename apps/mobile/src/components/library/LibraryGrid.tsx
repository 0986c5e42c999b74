import { SPACING } from '@fanoos/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_GAP, useLibraryColumns } from './useLibraryColumns';

const CELL_PADDING = COLUMN_GAP / 2;

interface LibraryGridProps<Item> {
  items: readonly Item[];
  renderCell: (item: Item) => ReactElement;
  /** Scrolls with the cells. */
  header: ReactElement;
  emptyState: ReactElement;
}

/** The Library's scripts or captures, in as many columns as fit. */
export function LibraryGrid<Item extends { id: string }>({
  items,
  renderCell,
  header,
  emptyState,
}: LibraryGridProps<Item>): ReactElement {
  const { columnCount } = useLibraryColumns();
  return (
    <FlashList
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      renderItem={({ item }) => <View style={styles.cell}>{renderCell(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING },
  header: { marginHorizontal: CELL_PADDING - SPACING.lg },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 10 },
});
