import { Icon, Text } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ORIGIN_ICONS } from '../originIcons.js';

const LINE_HEIGHT = 20;

/**
 * The city and the radius above the screen's title.
 * @param {{search: import('../hooks/useSearch.js').Search, onPress: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function AreaButton({ search: { city, criteria, origin }, onPress }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const { formatCityName } = useFormat();
  const { radiusKm } = criteria;
  const area = t(radiusKm === null ? 'area.citySummary' : 'area.radiusSummary', {
    city: formatCityName(city),
    radiusKm,
  });

  return (
    <Pressable
      role="button"
      aria-label={`${t('area.title')}: ${area}`}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon name={ORIGIN_ICONS[origin.kind]} size={14} tone="primary" />
      <Text variant="secondary" tone="secondary" numberOfLines={1}>
        {area}
      </Text>
      <Icon name="chevron-down" size={14} tone="secondary" />
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  // The touch target extends over the title below.
  button: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: sizes.touchTarget - LINE_HEIGHT,
    marginBottom: LINE_HEIGHT - sizes.touchTarget,
  },
  pressed: { opacity: 0.6 },
}));
