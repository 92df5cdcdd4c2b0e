export { ThemeProvider, useNavigationTheme } from './ThemeProvider.js';
export { createStyles, useTheme } from './useTheme.js';
