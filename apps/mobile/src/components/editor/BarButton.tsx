import { RADII, SIZES, SPACING, type ColorName } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../ui/AppText';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { BAR_ROW_LAYOUT } from './BarRow';

/** Six labels share a phone's width. */
const FONT_SCALE_LIMIT = 1.1;

interface BarButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
}

/** A symbol, given as `children`, above a short label. A row of them fits the narrowest phone. */
export function BarButton({
  label,
  color,
  style,
  children,
  ...touchableProps
}: BarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.button, style]}>
      <View style={styles.symbol}>{children}</View>
      <AppText
        variant="tabLabel"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function BarButtonGroup(viewProps: ViewProps): ReactElement {
  return <View {...viewProps} style={styles.group} />;
}

const styles = StyleSheet.create({
  group: { ...BAR_ROW_LAYOUT, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: RADII.input,
  },
  symbol: { height: 20, justifyContent: 'center' },
});
