import { EmptyState, PagedList, Screen } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { InterviewCard } from '../components/InterviewCard.js';
import { useUpcomingInterviews } from '../hooks/useUpcomingInterviews.js';

/**
 * The user's upcoming interviews in both roles, soonest first.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function InterviewsScreen({ navigation }) {
  const { t } = useTranslation('interviews');
  const { query, interviews } = useUpcomingInterviews();
  return (
    <Screen title={t('list.title')}>
      <PagedList
        query={query}
        items={interviews}
        renderItem={({ item }) => <InterviewCard interview={item} withCalendar />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.openChats'),
              onPress: () => navigation.popTo('Home', { screen: 'Chats' }),
            }}
          />
        }
      />
    </Screen>
  );
}
