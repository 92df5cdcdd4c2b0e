import { getActiveSearchFilters } from '@podmoga/domain';
import { Chip, ChipRow } from '@podmoga/mobile/core/components/index.js';
import { ActiveFilterChips } from '@podmoga/mobile/features/search/components/FilterChips.js';
import { useTranslation } from 'react-i18next';

/**
 * The filters and the radius, over the top of the map.
 * @param {{search: import('@podmoga/mobile/features/search/hooks/useSearch.js').Search,
 *   onOpenFilters: () => void, onOpenArea: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function MapChips({ search, onOpenFilters, onOpenArea }) {
  const { t } = useTranslation('map');
  const { radiusKm } = search.criteria;
  const filterCount = getActiveSearchFilters(search.criteria).length;
  const radius = radiusKm === null ? t('search:area.wholeCity') : t('radius', { radiusKm });

  return (
    <ChipRow>
      <Chip
        icon="options-outline"
        label={filterCount > 0 ? t('filterCount', { filterCount }) : t('search:filter.title')}
        onPress={onOpenFilters}
      />
      <ActiveFilterChips search={search} />
      <Chip
        selected
        role="button"
        label={radius}
        aria-label={`${t('search:area.title')}: ${radius}`}
        onPress={onOpenArea}
      />
    </ChipRow>
  );
}
