import { RADII, SIZES, SPACING, type ColorName } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 40;
const COUNT_BADGE_SIZE = 18;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Leaves out the round background. */
  isPlain?: boolean;
  isDisabled?: boolean;
  color?: ColorName;
  /** Drawn only; `label` must state the count for screen readers. */
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain,
  isDisabled,
  color,
  badgeCount = 0,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, !isPlain && styles.filledCircle]}>
        <Icon name={icon} color={color} />
      </View>
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tabLabel" color="onAccentText" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStyleHook(({ colors }) => ({
  target: { ...CENTERED, width: SIZES.touchTarget, height: SIZES.touchTarget },
  circle: { ...CENTERED, width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: RADII.pill },
  filledCircle: { backgroundColor: colors.controlBackground },
  badge: {
    ...CENTERED,
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: COUNT_BADGE_SIZE,
    height: COUNT_BADGE_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
}));
