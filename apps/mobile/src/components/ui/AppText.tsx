import type { ColorName, TextVariant } from '@fanoos/design-tokens';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { getInterfaceFont } from '../../theme/interfaceFonts';
import { useTheme } from '../../theme/theme';
import { getRightToLeftPrefix } from '../../theme/writingSystem';

/** `Text` swaps left and right under a right-to-left layout, which makes them start and end. */
const TEXT_ALIGNMENTS = { start: 'left', center: 'center', end: 'right' } as const;

/** The most that system text size enlarges a label in a control that cannot grow with it. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** Titles are large already, and a long word in them must still fit a phone's width. */
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  screenTitle: 1.2,
  sheetTitle: 1.4,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof TEXT_ALIGNMENTS;
}

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
}

export function AppText({
  variant = 'body',
  color = 'primaryText',
  align = 'start',
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, direction } = useTheme();
  const text = getPlainText(children);
  const baseStyle = {
    ...getInterfaceFont(variant, text),
    color: colors[color],
    textAlign: TEXT_ALIGNMENTS[align],
  };
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant]}
      {...textProps}
      style={[baseStyle, style]}
    >
      {direction === 'rtl' && getRightToLeftPrefix(text)}
      {children}
    </Text>
  );
}
