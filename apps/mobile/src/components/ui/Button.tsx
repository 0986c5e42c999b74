import { SIZES, SPACING, type ColorName } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RaisedPressable } from './RaisedPressable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive';

type ButtonPalette = Record<'fill' | 'border' | 'edge' | 'text', ColorName>;

const PALETTES: Record<ButtonVariant | 'disabled', ButtonPalette> = {
  primary: { fill: 'accentFill', border: 'accentFill', edge: 'accentEdge', text: 'onAccentText' },
  secondary: {
    fill: 'cardBackground',
    border: 'accentOutline',
    edge: 'neutralEdge',
    text: 'accentText',
  },
  destructive: {
    fill: 'cardBackground',
    border: 'errorText',
    edge: 'neutralEdge',
    text: 'errorText',
  },
  disabled: {
    fill: 'insetBackground',
    border: 'outline',
    edge: 'neutralEdge',
    text: 'tertiaryText',
  },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const palette = PALETTES[isDisabled ? 'disabled' : variant];
  const faceColors = { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] };
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      borderRadius={SIZES.button / 2}
      edgeColor={palette.edge}
      style={style}
      faceStyle={[styles.face, faceColors]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[palette.text]} />}
      {!isBusy && icon && <Icon name={icon} color={palette.text} />}
      <AppText variant="bodyStrong" color={palette.text} align="center" style={styles.label}>
        {label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
});
