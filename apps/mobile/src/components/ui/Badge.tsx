import { RADII, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  dotColor?: string;
}

export function Badge({ label, tone = 'neutral', dotColor }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }]}>
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <AppText variant="metadata" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
