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

/** Returns a hook for the current theme's style sheet, which is built on its first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  // biome-ignore lint/correctness/noComponentHookFactories: called once per module, so the hook is stable
  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ?? StyleSheet.create(addShadowFallbacks(buildStyles(theme), theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
