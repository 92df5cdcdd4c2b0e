import { getActiveSearchFilters, LISTING_TYPE, resetSearchFilters } from '@podmoga/domain';
import { EmptyState, SkeletonList } from '@podmoga/mobile/core/components/index.js';
import { useMyProfile } from '@podmoga/mobile/features/profile/hooks/useWorkerProfile.js';
import { SaveSearchButton } from '@podmoga/mobile/features/savedSearches/components/SaveSearchButton.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSearchSuggestion } from '../hooks/useSearchSuggestion.js';

/** What to do when no single change of the search gives a match. */
function useNextStep({ criteria, setCriteria }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const isVacancySearch = criteria.listingType === LISTING_TYPE.VACANCY;
  const { data: profile } = useMyProfile();
  const createStep = (name, onPress) => ({
    message: t(`nextStep.${name}.message`),
    action: { label: t(`nextStep.${name}.action`), onPress },
  });

  if (getActiveSearchFilters(criteria).length > 1) {
    return createStep('resetFilters', () => setCriteria(resetSearchFilters(criteria)));
  }
  if (!isVacancySearch) {
    const { category } = criteria;
    return createStep('postVacancy', () => navigation.navigate('VacancyEditor', { category }));
  }
  if (profile?.published) return { message: t('nextStep.wait') };
  return createStep('fillInProfile', () => navigation.navigate('ProfileEditor'));
}

/**
 * The state of a finished search with no match.
 * @param {{search: import('../hooks/useSearch.js').Search}} props
 * @returns {import('react').ReactNode}
 */
export function EmptyResults({ search }) {
  const suggestion = useSearchSuggestion(search);
  const nextStep = useNextStep(search);
  if (suggestion.isLoading) return <SkeletonList />;

  const { category } = search.criteria;
  const { message, action } = suggestion.action ? suggestion : nextStep;
  return (
    <EmptyState
      icon="search"
      categories={category ? [category] : undefined}
      title={suggestion.title}
      message={message}
      action={action}
    >
      <SaveSearchButton criteria={search.criteria} variant="empty" />
    </EmptyState>
  );
}
