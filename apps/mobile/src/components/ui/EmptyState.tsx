import { RADII, SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

const RING_SIZE = 84;
const TEXT_WIDTH = 320;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next actions, stacked below the message. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  const borderColor = tone === 'accent' ? colors.accentOutline : colors[text];
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={[styles.ring, { backgroundColor: colors[tint], borderColor }]}>
        <Icon name={icon} size={34} color={text} />
      </View>
      <View style={styles.column}>
        <AppText role="heading" variant="sheetTitle" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl - SPACING.xs,
    padding: SPACING.xl,
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  column: { width: '100%', maxWidth: TEXT_WIDTH, gap: SPACING.sm },
});
