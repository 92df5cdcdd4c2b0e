import { QueryBoundary, Screen } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';
import { OwnerVacancyView } from '../components/OwnerVacancyView.js';
import { PublicVacancyView } from '../components/PublicVacancyView.js';
import { VacancyUnavailableState } from '../components/VacancyUnavailableState.js';
import { useVacancy } from '../hooks/useVacancyQueries.js';

/**
 * One vacancy, with the actions of its owner or of a worker.
 * @param {{route: {params: {vacancyId: string}}}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyDetailScreen({ route }) {
  const { t } = useTranslation('vacancies');
  const { userId } = useSession();
  const query = useVacancy(route.params.vacancyId);
  const vacancy = query.data;

  if (!vacancy) {
    return (
      <Screen title={t('detail.title')}>
        <QueryBoundary query={query} unavailable={<VacancyUnavailableState />} />
      </Screen>
    );
  }
  const VacancyView = vacancy.employerId === userId ? OwnerVacancyView : PublicVacancyView;
  return <VacancyView vacancy={vacancy} />;
}
