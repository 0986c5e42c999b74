import { SIZES, SPACING, type ColorName } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextLinkProps extends LabelledAction {
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextLink({
  label,
  onPress,
  color = 'accentText',
  isDisabled,
}: TextLinkProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.root}>
      <AppText color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  root: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
  label: { textDecorationLine: 'underline' },
});
