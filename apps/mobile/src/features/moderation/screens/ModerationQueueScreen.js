import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SegmentedControl,
} from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseCard, VerificationCard } from '../components/QueueCards.js';
import { QUEUE, useQueue, useQueueCount } from '../hooks/useQueue.js';

const VIEW_BY_QUEUE = {
  [QUEUE.VERIFICATIONS]: { ItemCard: VerificationCard, routeName: 'VerificationDetail' },
  [QUEUE.REPORTS]: { ItemCard: CaseCard, routeName: 'ReportDetail' },
  [QUEUE.DECIDED]: { ItemCard: CaseCard, routeName: 'ReportDetail' },
};

/**
 * Pending verifications and open cases, oldest first, and the cases already decided.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function ModerationQueueScreen({ navigation }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const [queue, setQueue] = useState(QUEUE.VERIFICATIONS);
  const query = useQueue(queue);
  const countQueries = {
    [QUEUE.VERIFICATIONS]: useQueueCount(QUEUE.VERIFICATIONS),
    [QUEUE.REPORTS]: useQueueCount(QUEUE.REPORTS),
  };
  const { ItemCard, routeName } = VIEW_BY_QUEUE[queue];

  function refetchWithCounts() {
    return Promise.all([query, ...Object.values(countQueries)].map(({ refetch }) => refetch()));
  }

  const usersButton = (
    <IconButton
      icon="people-outline"
      label={t('users.title')}
      onPress={() => navigation.navigate('ModeratedUsers')}
    />
  );

  return (
    <Screen title={t('queue.title')} actions={usersButton}>
      <SegmentedControl
        label={t('queue.title')}
        value={queue}
        onChange={setQueue}
        options={Object.values(QUEUE).map((value) => ({
          value,
          label: t(`queue.${value}.tab`),
          count: countQueries[value]?.data,
        }))}
        style={styles.tabs}
      />
      <PagedList
        key={queue}
        query={{ ...query, refetch: refetchWithCounts }}
        items={query.data}
        renderItem={({ item }) => (
          <ItemCard
            item={item}
            onPress={() => navigation.navigate(routeName, { itemId: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t(`queue.${queue}.emptyTitle`)}
            message={t(`queue.${queue}.emptyMessage`)}
            secondaryAction={{ label: t('queue.refresh'), onPress: refetchWithCounts }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tabs: { marginHorizontal: spacing.screen, marginBottom: spacing.xs },
}));
