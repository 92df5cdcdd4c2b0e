import { SAVED_SEARCH_MAX_COUNT } from '@podmoga/domain';
import { EmptyState, PagedList, Screen, Text } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { SavedSearchCard } from '../components/SavedSearchCard.js';
import { useSavedSearches } from '../hooks/useSavedSearches.js';

/**
 * The saved searches of both roles.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function SavedSearchesScreen({ navigation }) {
  const { t } = useTranslation('savedSearches');
  const query = useSavedSearches();
  const total = query.data?.length ?? 0;
  const openSearch = (params) => navigation.popTo('Home', { screen: 'Search', params });

  return (
    <Screen title={t('title')}>
      <PagedList
        query={query}
        items={query.data}
        renderItem={({ item }) => (
          <SavedSearchCard
            savedSearch={item}
            onPress={() => openSearch({ criteria: item.criteria })}
          />
        )}
        header={
          total > 0 && (
            <Text variant="secondary" tone="secondary">
              {t('summary', { total, max: SAVED_SEARCH_MAX_COUNT })}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="bookmark"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('search'), onPress: () => openSearch() }}
          />
        }
      />
    </Screen>
  );
}
