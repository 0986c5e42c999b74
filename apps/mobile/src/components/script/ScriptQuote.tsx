import { SPACING } from '@fanoos/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/theme';

/** The size of script text that is quoted outside the page. */
export const QUOTE_SCALE = 0.87;

/** Sets quoted script text beside an accent bar. */
export function ScriptQuote({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().quote}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  quote: { borderStartWidth: 3, borderColor: colors.accentOutline, paddingStart: SPACING.md - 2 },
}));
