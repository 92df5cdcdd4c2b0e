import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT_THEME } from './themes.js';

export const ThemeContext = createContext(LIGHT_THEME);

/**
 * Returns the theme of the current system colour scheme.
 * @returns {import('./themes.js').Theme}
 */
export function useTheme() {
  return useContext(ThemeContext);
}

/**
 * Returns a hook that gives the style sheet for the current theme. Each sheet is built once.
 * @template {object} Styles
 * @param {(theme: import('./themes.js').Theme) => Styles} defineStyles
 * @returns {() => Styles}
 */
export function createStyles(defineStyles) {
  const sheetsByTheme = new Map();

  function getSheet(theme) {
    if (!sheetsByTheme.has(theme)) {
      sheetsByTheme.set(theme, StyleSheet.create(defineStyles(theme)));
    }
    return sheetsByTheme.get(theme);
  }

  return function useStyles() {
    return getSheet(useTheme());
  };
}
