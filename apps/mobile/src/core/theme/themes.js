import { DARK_COLORS, DARK_TINTS, LIGHT_COLORS, LIGHT_TINTS } from './colors.js';
import { RADIUS, SHADOWS, SIZES, SPACING, TYPOGRAPHY } from './metrics.js';

/**
 * @typedef {import('./colors.js').Tint} Tint
 * @typedef {'neutral' | 'info' | 'success' | 'warning' | 'error'} Tone
 * @typedef {Tint & {icon: string, outlineIcon: string}} CategoryStyle
 */

/**
 * @typedef {object} Theme
 * @property {boolean} isDark
 * @property {typeof LIGHT_COLORS} colors
 * @property {Record<Tone, Tint>} tones Status colour pairs.
 * @property {Record<string, Tint>} tints Decorative colour pairs.
 * @property {Record<string, CategoryStyle>} categories Keyed by job category.
 * @property {typeof SPACING} spacing
 * @property {typeof RADIUS} radius
 * @property {typeof SIZES} sizes
 * @property {typeof TYPOGRAPHY} typography
 * @property {typeof SHADOWS} shadows
 */

function createCategoryStyle(icon, tint) {
  return { icon, outlineIcon: `${icon}-outline`, ...tint };
}

function createTheme({ isDark, colors, tints }) {
  return {
    isDark,
    colors,
    tints,
    tones: {
      neutral: { background: colors.input, foreground: colors.textSecondary },
      info: { background: colors.tonal, foreground: colors.onTonal },
      success: { background: colors.successSurface, foreground: colors.success },
      warning: { background: colors.warningSurface, foreground: colors.warning },
      error: { background: colors.errorSurface, foreground: colors.error },
    },
    categories: {
      nanny: createCategoryStyle('happy', tints.rose),
      cleaning: createCategoryStyle('sparkles', tints.sky),
      tutor: createCategoryStyle('school', tints.violet),
      carer: createCategoryStyle('heart', tints.emerald),
      housekeeper: createCategoryStyle('basket', tints.fuchsia),
      cook: createCategoryStyle('restaurant', tints.amber),
      driver: createCategoryStyle('car', tints.indigo),
      other: createCategoryStyle('briefcase', tints.slate),
    },
    spacing: SPACING,
    radius: RADIUS,
    sizes: SIZES,
    typography: TYPOGRAPHY,
    shadows: SHADOWS,
  };
}

/** @type {Theme} */
export const LIGHT_THEME = createTheme({ isDark: false, colors: LIGHT_COLORS, tints: LIGHT_TINTS });

/** @type {Theme} */
export const DARK_THEME = createTheme({ isDark: true, colors: DARK_COLORS, tints: DARK_TINTS });
