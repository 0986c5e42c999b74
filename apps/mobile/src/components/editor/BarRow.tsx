import { SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook } from '../../theme/theme';

interface BarRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Scrolls sideways between the two fixed ends. */
  children: ReactNode;
}

/** The rows of a bar span its width when stacked, and share it equally when side by side. */
export const BAR_ROW_LAYOUT = { flexDirection: 'row', flexShrink: 1, width: '100%' } as const;

/** One row of the bar below the script. */
export function BarRow({ leading, trailing, children }: BarRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {leading}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {children}
      </ScrollView>
      {trailing && <View style={styles.divider} />}
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    ...BAR_ROW_LAYOUT,
    alignItems: 'center',
    minHeight: SIZES.input,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.xs,
  },
  strip: { alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  divider: { width: 1, height: 36, marginEnd: 2, backgroundColor: colors.outline },
}));
