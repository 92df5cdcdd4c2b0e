import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** The limit of text that does not scroll, such as a header or footer, so that the content keeps its room. */
export const BAR_MAX_FONT_SCALE = 1.4;

const LARGE_FONT_SCALE = 1.3;

/** Lowers the font scale limit of every Text inside it. */
export const MaxFontScaleContext = createContext(Infinity);

/**
 * @returns {boolean} Whether the system font is too large for two texts on one line.
 */
export function useIsLargeFont() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
