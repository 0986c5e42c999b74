import { RADII, SIZES, SPACING, type ColorName } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ChipTone = 'neutral' | 'accent' | 'card';

const TEXT_COLORS: Record<ChipTone, ColorName> = {
  neutral: 'secondaryText',
  accent: 'accentText',
  card: 'primaryText',
};

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  dotColor?: string;
  tone?: ChipTone;
  /** A radio or checkbox chip takes the accent tone while `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  dotColor,
  tone = 'neutral',
  role = 'button',
  isSelected,
  isDisabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const shownTone = isSelected ? 'accent' : tone;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, styles[shownTone]]}>
        {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        {icon && <Icon name={icon} size={16} color={TEXT_COLORS[shownTone]} />}
        <AppText
          variant="captionStrong"
          color={TEXT_COLORS[shownTone]}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.group, style]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
  neutral: { backgroundColor: colors.controlBackground, borderColor: 'transparent' },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accentOutline },
  card: { backgroundColor: colors.cardBackground, borderColor: colors.outline },
}));
