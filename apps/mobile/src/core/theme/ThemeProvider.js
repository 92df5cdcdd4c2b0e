import Ionicons from '@expo/vector-icons/Ionicons';
import { useMemo } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createNavigationTheme, createPaperTheme } from './libraryThemes.js';
import { DARK_THEME, LIGHT_THEME } from './themes.js';
import { ThemeContext, useTheme } from './useTheme.js';

const PAPER_SETTINGS = {
  icon: ({ name, color, size }) => <Ionicons name={name} color={color} size={size} aria-hidden />,
};

/**
 * Provides the theme of the system colour scheme to the app and to react-native-paper.
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactElement}
 */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {/* It shows while a change of account renders no screen. */}
        <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
      </PaperProvider>
    </ThemeContext>
  );
}

/**
 * Returns the `theme` prop for `NavigationContainer`.
 * @returns {import('@react-navigation/native').Theme}
 */
export function useNavigationTheme() {
  const theme = useTheme();
  return useMemo(() => createNavigationTheme(theme), [theme]);
}
