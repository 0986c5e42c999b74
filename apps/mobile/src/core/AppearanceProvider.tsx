import { COLORS } from '@fanoos/design-tokens';
import { getDirection } from '@fanoos/screenplay';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { useAppSelector } from '../hooks/useAppStore';
import { useInterfaceLanguage } from '../hooks/useInterfaceLanguage';
import { i18n } from '../i18n/i18n';
import { ThemeContext, type Theme } from '../theme/theme';

/** Applies the colour scheme, the interface language and its direction, without a restart. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeSetting = useAppSelector(state => state.settings.theme);
  const scheme = themeSetting === 'system' ? deviceScheme : themeSetting;
  const language = useInterfaceLanguage();
  const direction = getDirection(language);
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: COLORS[scheme], direction }),
    [scheme, direction],
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.root, { direction, backgroundColor: theme.colors.screenBackground }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
