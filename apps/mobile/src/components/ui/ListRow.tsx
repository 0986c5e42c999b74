import { SIZES, SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  onPress: () => void;
  subtitle?: string;
  /** The current setting, shown at the end of the row, or below the title under large text. */
  value?: string;
  icon?: IconName;
  /** Replaces the chevron. Pass null for a row that acts in place. */
  trailing?: ReactNode;
  role?: 'button' | 'switch' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  onPress,
  subtitle,
  value,
  icon,
  trailing = <Icon name="chevron-forward" size={18} color="tertiaryText" />,
  role = 'button',
  isChecked,
  isDestructive,
  isDisabled,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role={role}
      aria-label={title}
      aria-valuetext={value}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'errorText' : 'accentText'} />}
      <View style={styles.texts}>
        <AppText
          variant={subtitle ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'errorText' : 'primaryText'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {value && hasLargeText ? (
          <AppText variant="caption" color="secondaryText">
            {value}
          </AppText>
        ) : null}
      </View>
      {value && !hasLargeText ? (
        <AppText
          variant="caption"
          color="secondaryText"
          align="end"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
});
