/**
 * @typedef {object} Tint
 * @property {string} background
 * @property {string} foreground Has at least 4.5:1 contrast on `background`.
 */

/** Colours that keep their value in both schemes, because they sit over photos or the camera. */
const MEDIA_COLORS = {
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaOverlay: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  input: '#F1F5F9',
  border: '#E2E8F0',
  outline: '#7C8BA1',
  text: '#1E293B',
  textSecondary: '#556379',
  primary: '#0369A1',
  onPrimary: '#FFFFFF',
  tonal: '#E0F2FE',
  onTonal: '#075985',
  accent: '#0EA5E9',
  accentOverlay: 'rgba(14, 165, 233, 0.12)',
  success: '#047857',
  successSurface: '#ECFDF5',
  warning: '#92400E',
  warningSurface: '#FFFBEB',
  error: '#BE123C',
  errorSurface: '#FFF1F2',
  onError: '#FFFFFF',
  star: '#F59E0B',
  favorite: '#E11D48',
  skeleton: '#E2E8F0',
  pressed: 'rgba(15, 23, 42, 0.1)',
  backdrop: '#0F172A',
  inverseSurface: '#1E293B',
  onInverseSurface: '#F1F5F9',
  inversePrimary: '#7DD3FC',
  ...MEDIA_COLORS,
};

/** @type {typeof LIGHT_COLORS} */
export const DARK_COLORS = {
  background: '#0F172A',
  surface: '#1E293B',
  input: '#334155',
  border: '#334155',
  outline: '#8493A8',
  text: '#F1F5F9',
  textSecondary: '#B6C2D2',
  primary: '#38BDF8',
  onPrimary: '#0F172A',
  tonal: '#0C4A6E',
  onTonal: '#BAE6FD',
  accent: '#38BDF8',
  accentOverlay: 'rgba(56, 189, 248, 0.14)',
  success: '#6EE7B7',
  successSurface: '#0B3B33',
  warning: '#FCD34D',
  warningSurface: '#3D2E12',
  error: '#FDA4AF',
  errorSurface: '#4A1A2C',
  onError: '#0F172A',
  star: '#FBBF24',
  favorite: '#FB7185',
  skeleton: '#334155',
  pressed: 'rgba(241, 245, 249, 0.14)',
  backdrop: '#020617',
  inverseSurface: '#F1F5F9',
  onInverseSurface: '#1E293B',
  inversePrimary: '#0369A1',
  ...MEDIA_COLORS,
};

/** @type {Record<string, Tint>} */
export const LIGHT_TINTS = {
  rose: { background: '#FFF1F2', foreground: '#BE123C' },
  sky: { background: '#E8F6FE', foreground: '#0369A1' },
  violet: { background: '#F5F3FF', foreground: '#6D28D9' },
  emerald: { background: '#ECFDF5', foreground: '#047857' },
  fuchsia: { background: '#FDF4FF', foreground: '#A21CAF' },
  amber: { background: '#FFFBEB', foreground: '#B45309' },
  indigo: { background: '#EEF2FF', foreground: '#4338CA' },
  slate: { background: '#F1F5F9', foreground: '#475569' },
};

/** @type {Record<string, Tint>} */
export const DARK_TINTS = {
  rose: { background: '#4A1A2C', foreground: '#FDA4AF' },
  sky: { background: '#0C4A6E', foreground: '#7DD3FC' },
  violet: { background: '#352565', foreground: '#C4B5FD' },
  emerald: { background: '#0B3B33', foreground: '#6EE7B7' },
  fuchsia: { background: '#451D52', foreground: '#F0ABFC' },
  amber: { background: '#3D2E12', foreground: '#FCD34D' },
  indigo: { background: '#292C6B', foreground: '#A5B4FC' },
  slate: { background: '#334155', foreground: '#CBD5E1' },
};
