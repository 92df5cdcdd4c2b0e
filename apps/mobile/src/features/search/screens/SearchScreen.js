import { getActiveSearchFilters, getSearchSorts } from '@podmoga/domain';
import {
  IconButton,
  OptionSheet,
  Screen,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { NotificationBell } from '@podmoga/mobile/features/notifications/components/NotificationBell.js';
import { hashKey } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AreaButton } from '../components/AreaButton.js';
import { AreaSheet } from '../components/AreaSheet.js';
import { FilterChips } from '../components/FilterChips.js';
import { FilterSheet } from '../components/FilterSheet.js';
import { ResultList } from '../components/ResultList.js';
import { useRouteCriteria } from '../hooks/useRouteCriteria.js';
import { useSearch } from '../hooks/useSearch.js';

/**
 * The Search tab: workers for an employer, vacancies for a worker.
 * @returns {import('react').ReactElement}
 */
export function SearchScreen() {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const search = useSearch();
  const areaSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const sortSheet = useDisclosure();
  const { criteria } = search;
  useRouteCriteria(search);

  return (
    <Screen
      large
      title={t(`title.${criteria.listingType}`)}
      overline={<AreaButton search={search} onPress={areaSheet.open} />}
      actions={
        <>
          <NotificationBell />
          <IconButton
            variant="bordered"
            icon="options-outline"
            label={t('filter.title')}
            count={getActiveSearchFilters(criteria).length}
            onPress={filterSheet.open}
          />
        </>
      }
    >
      <FilterChips search={search} style={styles.chips} />
      <ResultList
        key={hashKey([criteria])}
        search={search}
        onChooseOrigin={areaSheet.open}
        onChooseSort={sortSheet.open}
      />
      <AreaSheet search={search} {...areaSheet.sheetProps} />
      <FilterSheet search={search} {...filterSheet.sheetProps} />
      <OptionSheet
        title={t('sort.title')}
        options={getSearchSorts(criteria.listingType).map((value) => ({
          value,
          label: t(`sort.${value}`),
        }))}
        value={criteria.sort}
        onChange={(sort) => search.setCriteria({ ...criteria, sort })}
        {...sortSheet.sheetProps}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ chips: { marginVertical: spacing.xs } }));
