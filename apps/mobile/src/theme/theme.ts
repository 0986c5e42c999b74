import { COLORS, type Colors, type ColorScheme } from '@fanoos/design-tokens';
import type { Direction } from '@fanoos/screenplay';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The interface's direction. A script's direction is independent of it. */
  direction: Direction;
}

/** A style that keeps left and right physical under a right-to-left interface. */
export const UNMIRRORED = { direction: 'ltr' } as const;

export const ThemeContext = createContext<Theme>({
  scheme: 'light',
  colors: COLORS.light,
  direction: 'ltr',
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
