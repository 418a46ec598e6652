import { createContext, type ReactNode, use, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { useSettings } from '@/state/settings';
import { COLORS, type Colors, type Scheme } from '@/theme/colors';

import { useSystemFontScale } from './font-scale';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
  /** The user's text size: 1 by default, 2 at 200%. */
  fontScale: number;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: COLORS.light, fontScale: 1 });

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  const fontScale = useSystemFontScale();
  const theme = useMemo(() => ({ scheme, colors: COLORS[scheme], fontScale }), [scheme, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A hook for a style sheet that depends on the colours. Each scheme's sheet is made once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  define: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(define(COLORS.light)),
    dark: StyleSheet.create(define(COLORS.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}

/** One of the theme's colours by name, or a colour worked out from data. */
export type Color = keyof Colors | (string & {});

export function resolveColor(colors: Colors, color: Color): string {
  return colors[color as keyof Colors] ?? color;
}
