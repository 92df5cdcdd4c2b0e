import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { suggestSearchChange } from '../services/searchService.js';
import { useFilterLabel } from './useFilterLabel.js';
import { useSearchViewer } from './useSearchViewer.js';

function describeMatches(t, { criteria, totalCount }) {
  return totalCount === null
    ? t(`empty.someMatches.${criteria.listingType}`)
    : t(`empty.matches.${criteria.listingType}`, { count: totalCount });
}

/**
 * Explains an empty result, and finds the wider radius or the filter to drop that gives matches.
 * @param {import('./useSearch.js').Search} search
 * @returns {{title: string, isLoading: boolean, message?: string,
 *   action?: {label: string, onPress: () => void}}} No `action` when no single change helps.
 */
export function useSearchSuggestion({ criteria, setCriteria }) {
  const { t } = useTranslation('search');
  const firebase = useFirebase();
  const viewer = useSearchViewer();
  const getFilterLabel = useFilterLabel(criteria);
  const { data: suggestion, isLoading } = useQuery({
    queryKey: ['search', 'suggestion', criteria, viewer.blockedUserIds],
    queryFn: () => suggestSearchChange(firebase, { criteria, viewer }),
    enabled: useIsFocused(),
  });

  const { listingType, radiusKm } = criteria;
  const title = t(`empty.${radiusKm === null ? 'city' : 'radius'}.${listingType}`, { radiusKm });
  if (!suggestion) return { title, isLoading };

  const widerScope = suggestion.criteria.radiusKm === null ? 'city' : 'radius';
  const change = suggestion.filter ? 'filter' : widerScope;
  const values = {
    matches: describeMatches(t, suggestion),
    radiusKm: suggestion.criteria.radiusKm,
    filter: suggestion.filter && getFilterLabel(suggestion.filter),
  };
  return {
    title,
    isLoading,
    message: t(`suggestion.${change}.message`, values),
    action: {
      label: t(`suggestion.${change}.action`, values),
      onPress: () => setCriteria(suggestion.criteria),
    },
  };
}
