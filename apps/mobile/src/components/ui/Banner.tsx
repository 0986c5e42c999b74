import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink, type LabelledAction } from './TextLink';
import { TONE_COLORS, type Tone } from './tones';

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: LabelledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'accent',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = TONE_COLORS[tone];
  const hasLargeText = useHasLargeText();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.banner,
        hasLargeText && styles.stackedBanner,
        { backgroundColor: colors[tint] },
        style,
      ]}
    >
      <View style={styles.content}>
        <Icon name={icon} color={text} />
        <AppText role="alert" variant="caption" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  stackedBanner: { flexDirection: 'column', alignItems: 'stretch' },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.input,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
});
