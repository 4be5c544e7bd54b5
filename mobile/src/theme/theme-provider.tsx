import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '@/lib/preferences';
import { DARK_THEME, LIGHT_THEME, type Theme } from './palettes';
import { addShadowFallbacks } from './shadow-fallback';

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = usePreferences((state) => state.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>;
}

/** For controls over a surface that is dark in both themes. */
export function DarkThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet per theme, and returns a hook that picks the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const createStyles = (theme: Theme): Styles =>
    StyleSheet.create(addShadowFallbacks(buildStyles(theme), theme));
  const lightStyles = createStyles(LIGHT_THEME);
  const darkStyles = createStyles(DARK_THEME);
  // biome-ignore lint/correctness/noComponentHookFactories: called once per module, so the hook is stable
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
