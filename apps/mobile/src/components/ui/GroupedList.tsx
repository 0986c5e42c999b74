import { RADII, SPACING } from '@fanoos/design-tokens';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { ListCell } from './ListCell';

interface GroupedListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactElement;
}

interface GroupedCellProps {
  index: number;
  rowCount: number;
  children: ReactElement;
}

/** One row's share of the group's outline. */
export function GroupedCell({ index, rowCount, children }: GroupedCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === rowCount - 1 && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

/** A virtualized list that looks like a `ListGroup`, inside the screen gutter. */
export function GroupedList<Item>({
  items,
  renderRow,
  ...listProps
}: GroupedListProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...listProps}
      data={items}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <GroupedCell index={index} rowCount={items.length}>
          {renderRow(item, index)}
        </GroupedCell>
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  firstCell: { borderTopWidth: 1, borderTopStartRadius: RADII.row, borderTopEndRadius: RADII.row },
  lastCell: { borderBottomStartRadius: RADII.row, borderBottomEndRadius: RADII.row },
}));
