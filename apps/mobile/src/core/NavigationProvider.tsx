import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '../theme/theme';

export function NavigationProvider({ children }: { children: ReactNode }): ReactElement {
  const { colors, direction, scheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.screenBackground },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
