const COLOR_NAME_BY_TONE = { default: 'text', secondary: 'textSecondary' };

/**
 * Resolves the `tone` prop of Text and Icon.
 * @param {import('../theme/themes.js').Theme} theme
 * @param {string} tone `default`, `secondary`, or a key of `theme.colors`.
 * @returns {string}
 */
export function getToneColor(theme, tone) {
  return theme.colors[COLOR_NAME_BY_TONE[tone] ?? tone];
}
