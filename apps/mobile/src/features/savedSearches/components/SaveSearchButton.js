import { getSavedSearchFingerprint } from '@podmoga/domain';
import { Button, IconButton, useToast } from '@podmoga/mobile/core/components/index.js';
import { useRequestPushPermission } from '@podmoga/mobile/features/notifications/hooks/useRequestPushPermission.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCreateSavedSearch, useSavedSearches } from '../hooks/useSavedSearches.js';

/**
 * Saves a search for alerts. Once it is saved, the button says so and opens the saved searches.
 * @param {{criteria: import('@podmoga/domain').SearchCriteria,
 *   variant?: 'icon' | 'empty'}} props `empty` is the large button of an empty result.
 * @returns {import('react').ReactNode}
 */
export function SaveSearchButton({ criteria, variant = 'icon' }) {
  const { t } = useTranslation('savedSearches');
  const navigation = useNavigation();
  const toast = useToast();
  const requestPushPermission = useRequestPushPermission();
  const { data: savedSearches = [] } = useSavedSearches();
  const { mutate, isPending } = useCreateSavedSearch();
  const fingerprint = getSavedSearchFingerprint(criteria);
  const isSaved = savedSearches.some(
    (savedSearch) => getSavedSearchFingerprint(savedSearch.criteria) === fingerprint,
  );

  function saveSearch() {
    mutate(criteria, {
      onSuccess() {
        toast.show(t(`${criteria.listingType}.savedToast`));
        requestPushPermission();
      },
      onError: toast.showError,
    });
  }

  const props = isSaved
    ? { icon: 'bookmark', label: t('saved'), onPress: () => navigation.navigate('SavedSearches') }
    : { icon: 'bookmark-outline', label: t('save'), onPress: saveSearch, loading: isPending };

  if (variant === 'icon') return <IconButton {...props} tone="primary" />;
  const alertProps = !isSaved && { icon: 'notifications-outline', label: t('notifyMe') };
  return <Button {...props} {...alertProps} variant="tonal" />;
}
