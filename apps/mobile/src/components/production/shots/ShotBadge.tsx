import { PAPER_COLORS, SIZES, SPACING } from '@fanoos/design-tokens';
import type { Shot } from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../hooks/useAppStore';
import { selectShotColor } from '../../../stores/production/deskSelectors';
import { useTheme } from '../../../theme/theme';
import { AppText } from '../../ui/AppText';

/** A shot's code in the colour of its line, or uncoloured while it has none. */
export function ShotBadge({ shot }: { shot: Shot }): ReactElement {
  const { colors } = useTheme();
  const lineColor = useAppSelector(state => selectShotColor(state, shot.id));
  const color = lineColor ? PAPER_COLORS.paper : colors.primaryText;
  return (
    <View style={[styles.badge, { backgroundColor: lineColor ?? colors.outline }]}>
      <AppText variant="numeric" numberOfLines={1} style={{ color }}>
        {shot.code}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZES.touchTarget,
    maxWidth: 2 * SIZES.touchTarget,
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: SPACING.sm,
  },
});
