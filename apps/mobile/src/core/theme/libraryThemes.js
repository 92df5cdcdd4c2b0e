import { DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin does not know MD3LightTheme or MD3DarkTheme and would bundle all of Paper.
import { DefaultTheme as PAPER_THEME } from 'react-native-paper';

/**
 * Maps the app theme to react-native-paper's colour roles.
 * @param {import('./themes.js').Theme} theme
 * @returns {import('react-native-paper').MD3Theme}
 */
export function createPaperTheme({ isDark, colors }) {
  return {
    ...PAPER_THEME,
    dark: isDark,
    colors: {
      ...PAPER_THEME.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.tonal,
      onPrimaryContainer: colors.onTonal,
      secondaryContainer: colors.tonal,
      onSecondaryContainer: colors.onTonal,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.input,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      onError: colors.onError,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.inversePrimary,
    },
  };
}

/**
 * Maps the app theme to React Navigation's, with the font family that Paper uses.
 * @param {import('./themes.js').Theme} theme
 * @returns {import('@react-navigation/native').Theme}
 */
export function createNavigationTheme({ isDark, colors }) {
  const { fontFamily } = PAPER_THEME.fonts.default;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily, fontWeight: '400' },
      medium: { fontFamily, fontWeight: '500' },
      bold: { fontFamily, fontWeight: '600' },
      heavy: { fontFamily, fontWeight: '700' },
    },
  };
}
