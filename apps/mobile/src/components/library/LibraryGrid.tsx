import { SPACING } from '@fanoos/design-tokens';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from '../ui/ListCell';
import { COLUMN_GAP, useLibraryColumns } from './useLibraryColumns';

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
  const { columnCount, columnWidth } = useLibraryColumns();
  // FlashList's `numColumns` does not follow the layout direction, and a flex row does.
  const rows = Array.from({ length: Math.ceil(items.length / columnCount) }, (_, index) =>
    items.slice(index * columnCount, (index + 1) * columnCount),
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={rows}
      keyExtractor={row => row.map(item => item.id).join()}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(item => (
            <View key={item.id} style={{ width: columnWidth }}>
              {renderCell(item)}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP, paddingHorizontal: SPACING.lg, paddingBottom: 10 },
});
