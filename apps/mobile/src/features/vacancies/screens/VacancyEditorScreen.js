import { QueryBoundary, Screen } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { VacancyForm } from '../components/VacancyForm.js';
import { VacancyUnavailableState } from '../components/VacancyUnavailableState.js';
import { useNewVacancyId } from '../hooks/useNewVacancyId.js';
import { useEditableVacancy } from '../hooks/useVacancyQueries.js';

function NewVacancyEditor({ category }) {
  const { t } = useTranslation('vacancies');
  const { newVacancyId } = useNewVacancyId();
  if (newVacancyId === null) return <Screen title={t('editor.newTitle')} />;
  return <VacancyForm vacancy={null} initialCategory={category} />;
}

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
 * Edits the vacancy `vacancyId`, or without it a new one that starts with `category`.
 * @param {{route: {params?: {vacancyId?: string, category?: string | null}}}} props
 * @returns {import('react').ReactNode}
 */
export function VacancyEditorScreen({ route }) {
  const { vacancyId, category } = route.params ?? {};
  if (vacancyId) return <StoredVacancyEditor vacancyId={vacancyId} />;
  return <NewVacancyEditor category={category} />;
}
