const HIDDEN = [{ visibility: 'off' }];

// Shop and sight pins compete with the listings' markers. Metro stations stay: people orient by them.
const BASE_STYLE = [{ featureType: 'poi', elementType: 'labels', stylers: HIDDEN }];

/**
 * Returns the Google Maps JSON style for a theme.
 * @param {import('../../core/theme/themes.js').Theme} theme
 * @returns {import('react-native-maps').MapStyleElement[]}
 */
export function createMapStyle({ isDark, colors }) {
  if (!isDark) {
    return BASE_STYLE;
  }
  return [
    { elementType: 'geometry', stylers: [{ color: colors.background }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.tonal }] },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: colors.successSurface }],
    },
    ...BASE_STYLE,
  ];
}
