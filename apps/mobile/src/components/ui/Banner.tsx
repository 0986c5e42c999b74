import { RADII, SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }, style]}>
      <Icon name={icon} color={text} />
      <AppText role="alert" variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});
