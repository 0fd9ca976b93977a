import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { MD3Theme } from 'react-native-paper';
import { configureFonts, DefaultTheme as basePaperTheme, PaperProvider } from 'react-native-paper';

import { fonts, type Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

// Importing MD3DarkTheme would bundle every component: the library's Babel plugin cannot map it.
function buildPaperTheme({ colors, isDark }: Theme): MD3Theme {
  return {
    ...basePaperTheme,
    dark: isDark,
    // The weight is part of the font file; a numeric weight would make Android pick another font.
    fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } }),
    colors: {
      ...basePaperTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentSurface,
      onPrimaryContainer: colors.accent,
      secondaryContainer: colors.accentSurface,
      onSecondaryContainer: colors.accent,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.surface,
      onSurfaceDisabled: colors.secondaryText,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}

function buildNavigationTheme({ colors, isDark }: Theme): typeof DefaultTheme {
  const { accent, background, card, text, border, favourite } = colors;
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: { primary: accent, background, card, text, border, notification: favourite },
  };
}

/** Feeds the tokens into react-native-paper, the navigators and the status bar. */
export function ThemeProviders({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
