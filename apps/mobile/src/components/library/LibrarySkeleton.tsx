import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../ui/Skeleton';
import { COLUMN_GAP, useLibraryColumns } from './useLibraryColumns';

const CONTINUE_CARD_HEIGHT = 136;
const TABS_HEIGHT = 40;
const ROW_HEIGHTS = [84, 84, 84];

export function LibrarySkeleton(): ReactElement {
  const { columnCount } = useLibraryColumns();
  return (
    <View style={styles.root}>
      <Skeleton heights={[CONTINUE_CARD_HEIGHT]} />
      <View aria-hidden style={styles.columns}>
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} style={styles.column}>
            <Skeleton heights={index === 0 ? [TABS_HEIGHT, ...ROW_HEIGHTS] : ROW_HEIGHTS} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: COLUMN_GAP },
  column: { flex: 1 },
});
