import Ionicons from '@expo/vector-icons/Ionicons';
import { CATEGORY } from '@podmoga/domain';

import { DARK_THEME, LIGHT_THEME } from './themes.js';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const TEXT_COLOR_PAIRS = [
  ...['text', 'textSecondary', 'primary', 'success', 'warning', 'error'].flatMap((foreground) =>
    ['background', 'surface', 'input'].map((background) => [foreground, background]),
  ),
  ['textSecondary', 'skeleton'],
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tones, tints, categories }) => {
  test.each(TEXT_COLOR_PAIRS)('keeps %s readable on %s', (foreground, background) => {
    const contrast = calculateContrast(colors[foreground], colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries({ ...tones, ...tints }))('keeps the %s pair readable', (_key, pair) => {
    const contrast = calculateContrast(pair.foreground, pair.background);
    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['background', 'surface'])('keeps an unchecked control visible on %s', (background) => {
    const contrast = calculateContrast(colors.outline, colors[background]);
    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });

  test.each(Object.values(CATEGORY))('has existing icons for the category %s', (category) => {
    const { icon, outlineIcon } = categories[category];
    expect(Object.keys(Ionicons.glyphMap)).toEqual(expect.arrayContaining([icon, outlineIcon]));
  });
});
