import { EmptyState, PagedList, Text } from '@podmoga/mobile/core/components/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMyResponses } from '../hooks/useResponseQueries.js';
import { AvailabilityPrompt } from './AvailabilityPrompt.js';
import { MyResponseCard } from './MyResponseCard.js';

/**
 * The responses that the user sent, with live statuses, below `header`.
 * @param {{header: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function MyResponseList({ header }) {
  const { t } = useTranslation('responses');
  const navigation = useNavigation();
  const query = useMyResponses();
  return (
    <PagedList
      query={query}
      items={query.data}
      renderItem={({ item }) => <MyResponseCard response={item} />}
      header={
        <>
          <AvailabilityPrompt responses={query.data ?? []} />
          {header}
          <Text role="heading" variant="section">
            {t('mine.title')}
          </Text>
        </>
      }
      empty={
        <EmptyState
          compact
          icon="paper-plane-outline"
          title={t('mine.emptyTitle')}
          message={t('mine.emptyMessage')}
          secondaryAction={{
            label: t('mine.search'),
            icon: 'search',
            onPress: () => navigation.navigate('Search'),
          }}
        />
      }
    />
  );
}
