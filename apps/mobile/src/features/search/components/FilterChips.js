import {
  CATEGORY,
  getActiveSearchFilters,
  removeSearchFilter,
  resetSearchFilters,
  SEARCH_FILTER,
  updateSearchCriteria,
} from '@podmoga/domain';
import { Chip, ChipRow } from '@podmoga/mobile/core/components/index.js';
import { useTheme } from '@podmoga/mobile/core/theme/index.js';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilterLabel } from '../hooks/useFilterLabel.js';

/** @typedef {import('../hooks/useSearch.js').Search} Search */

/**
 * A chip for each active filter, which turns it off.
 * @param {{search: Search}} props
 * @returns {import('react').ReactNode}
 */
export function ActiveFilterChips({ search: { criteria, setCriteria } }) {
  const { t } = useTranslation('search');
  const { categories } = useTheme();
  const getFilterLabel = useFilterLabel(criteria);

  return getActiveSearchFilters(criteria).map((filter) => {
    const isCategory = filter === SEARCH_FILTER.CATEGORY;
    const label = getFilterLabel(filter);
    return (
      <Chip
        key={filter}
        selected
        role="button"
        label={label}
        aria-label={t('ui:form.remove', { value: label })}
        icon={isCategory ? categories[criteria.category].icon : undefined}
        trailingIcon={isCategory ? undefined : 'close'}
        onPress={() => setCriteria(removeSearchFilter(criteria, filter))}
      />
    );
  });
}

/**
 * The row under the list's header: the active filters, their reset, then the other categories.
 * @param {{search: Search, style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function FilterChips({ search, style }) {
  const { t } = useTranslation('search');
  const { categories } = useTheme();
  const { criteria, setCriteria } = search;
  const rowRef = useRef(null);
  const canReset = getActiveSearchFilters(criteria).some((name) => name !== SEARCH_FILTER.CATEGORY);
  const selectCategory = (category) => setCriteria(updateSearchCriteria(criteria, { category }));

  // The chosen category moves to the start of the row.
  useEffect(() => {
    rowRef.current.scrollTo({ x: 0, animated: false });
  }, [criteria.category, canReset]);

  return (
    <ChipRow ref={rowRef} style={style}>
      <Chip
        role="button"
        label={t('chip.all')}
        selected={criteria.category === null}
        onPress={() => selectCategory(null)}
      />
      <ActiveFilterChips search={search} />
      {canReset && (
        <Chip
          icon="refresh"
          label={t('filter.reset')}
          onPress={() => setCriteria(resetSearchFilters(criteria))}
        />
      )}
      {Object.values(CATEGORY)
        .filter((category) => category !== criteria.category)
        .map((category) => (
          <Chip
            key={category}
            icon={categories[category].outlineIcon}
            label={t(`common:categoryPlural.${category}`)}
            onPress={() => selectCategory(category)}
          />
        ))}
    </ChipRow>
  );
}
