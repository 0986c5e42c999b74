import { SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveFailureBanner } from '../ui/SaveFailureBanner';
import { ScreenHeader } from '../ui/ScreenHeader';

interface TabbedHeaderProps {
  title: string;
  /** The tab control. */
  children: ReactNode;
}

export function TabbedHeader({ title, children }: TabbedHeaderProps): ReactElement {
  return (
    <>
      <ScreenHeader title={title} />
      <View style={styles.column}>
        {children}
        <SaveFailureBanner />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZES.contentWidth,
    alignSelf: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
