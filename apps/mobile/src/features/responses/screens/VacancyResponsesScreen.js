import { LISTED_RESPONSE_STATUSES, RESPONSE_STATUS } from '@podmoga/domain';
import {
  Chip,
  ChipRow,
  EmptyState,
  QueryBoundary,
  Screen,
} from '@podmoga/mobile/core/components/index.js';
import { VacancyUnavailableState } from '@podmoga/mobile/features/vacancies/components/VacancyUnavailableState.js';
import { useVacancy } from '@podmoga/mobile/features/vacancies/hooks/useVacancyQueries.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicantList } from '../components/ApplicantList.js';

const { SENT, SHORTLISTED, INVITED, DECLINED } = RESPONSE_STATUS;
const ALL_FILTER = 'all';
const FILTERS = [ALL_FILTER, SENT, SHORTLISTED, INVITED, DECLINED];

/**
 * The employer's responses to one vacancy, filtered by status.
 * @param {{route: {params: {vacancyId: string}}, navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyResponsesScreen({ route, navigation }) {
  const { t } = useTranslation('responses');
  const { vacancyId } = route.params;
  const query = useVacancy(vacancyId);
  const [filter, setFilter] = useState(ALL_FILTER);

  function getFilterLabel(name, vacancy) {
    const count = { [ALL_FILTER]: vacancy.responseCount, [SENT]: vacancy.newResponseCount }[name];
    const label = t(`list.filter.${name}`);
    return count ? `${label} · ${count}` : label;
  }

  const emptyState =
    filter === ALL_FILTER ? (
      <EmptyState
        icon="mail-open-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{
          label: t('list.findWorkers'),
          onPress: () => navigation.navigate('MatchingWorkers', { vacancyId }),
        }}
      />
    ) : (
      <EmptyState
        icon="funnel-outline"
        title={t('list.emptyFilterTitle')}
        secondaryAction={{ label: t('list.showAll'), onPress: () => setFilter(ALL_FILTER) }}
      />
    );

  return (
    <Screen title={t('list.title')} subtitle={query.data?.title}>
      <QueryBoundary query={query} unavailable={<VacancyUnavailableState />}>
        {(vacancy) => (
          <>
            <ChipRow role="radiogroup" aria-label={t('list.filterLabel')}>
              {FILTERS.map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={getFilterLabel(name, vacancy)}
                  selected={name === filter}
                  onPress={() => setFilter(name)}
                />
              ))}
            </ChipRow>
            <ApplicantList
              key={filter}
              vacancy={vacancy}
              statuses={filter === ALL_FILTER ? LISTED_RESPONSE_STATUSES : [filter]}
              empty={emptyState}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
