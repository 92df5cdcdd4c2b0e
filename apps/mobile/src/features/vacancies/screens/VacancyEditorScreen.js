import { QueryBoundary, Screen } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { VacancyForm } from '../components/VacancyForm.js';
import { VacancyUnavailableState } from '../components/VacancyUnavailableState.js';
import { useEditableVacancy } from '../hooks/useVacancyQueries.js';

function StoredVacancyEditor({ vacancyId }) {
  const { t } = useTranslation('vacancies');
  const query = useEditableVacancy(vacancyId);
  if (query.data) return <VacancyForm vacancy={query.data} />;
  return (
    <Screen title={t('editor.editTitle')}>
      <QueryBoundary query={query} unavailable={<VacancyUnavailableState />} />
    </Screen>
  );
}

/**
 * Edits the vacancy `vacancyId`, or a new one without it.
 * @param {{route: {params?: {vacancyId?: string}}}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyEditorScreen({ route }) {
  const vacancyId = route.params?.vacancyId;
  return vacancyId ? <StoredVacancyEditor vacancyId={vacancyId} /> : <VacancyForm vacancy={null} />;
}
