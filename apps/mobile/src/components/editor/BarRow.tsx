import { SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface BarRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Scrolls sideways between the two fixed ends. */
  children: ReactNode;
}

/** One row of the bar below the script. */
export function BarRow({ leading, trailing, children }: BarRowProps): ReactElement {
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
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.input,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.xs,
  },
  strip: { alignItems: 'center', gap: 6, paddingHorizontal: 6 },
});
