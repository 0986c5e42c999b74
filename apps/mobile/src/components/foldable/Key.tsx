import { SPACING, type TextVariant } from '@fanoos/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable, type TouchableProps } from '../ui/Touchable';

const ARABIC_VOWEL_MARK = /[\u064B-\u065F\u0670]/;

interface KeyProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'onPressOut'> {
  label: string;
  caption?: string;
  icon?: IconName;
  /** The key's width in character keys. */
  span?: number;
  kind?: 'character' | 'function' | 'active';
}

/** Arabic vowel marks are too small to tell apart at the size of a letter. */
function getCaptionVariant(caption: string, span: number): TextVariant {
  if (ARABIC_VOWEL_MARK.test(caption)) return 'sheetTitle';
  return span === 1 ? 'lead' : 'captionStrong';
}

export function Key({
  label,
  caption,
  icon,
  span = 1,
  kind = 'character',
  ...pressProps
}: KeyProps): ReactElement {
  const styles = useStyles();
  const color = kind === 'active' ? 'onAccentText' : 'primaryText';
  return (
    <Touchable {...pressProps} aria-label={label} style={[styles.target, { flex: span }]}>
      <View style={[styles.cap, styles[kind]]}>
        {icon && <Icon name={icon} color={color} isMirrored={false} />}
        {caption !== undefined && (
          <AppText
            variant={getCaptionVariant(caption, span)}
            color={color}
            allowFontScaling={false}
            numberOfLines={1}
          >
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { paddingHorizontal: 2, paddingVertical: SPACING.xs },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    boxShadow: `0 2px 0 ${colors.neutralEdge}`,
  },
  character: { backgroundColor: colors.cardBackground },
  function: { backgroundColor: colors.controlBackground },
  active: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
}));
