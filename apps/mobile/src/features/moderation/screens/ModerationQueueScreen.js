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

function findInitialQueue(countQueries) {
  const hasOnlyReports =
    countQueries[QUEUE.VERIFICATIONS].data === 0 && countQueries[QUEUE.REPORTS].data > 0;
  return hasOnlyReports ? QUEUE.REPORTS : QUEUE.VERIFICATIONS;
}

/**
 * Pending verifications and open cases, oldest first, and the cases already decided.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function ModerationQueueScreen({ navigation }) {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const countQueries = {
    [QUEUE.VERIFICATIONS]: useQueueCount(QUEUE.VERIFICATIONS),
    [QUEUE.REPORTS]: useQueueCount(QUEUE.REPORTS),
  };
  const [selectedQueue, setSelectedQueue] = useState(null);
  const queue = selectedQueue ?? findInitialQueue(countQueries);
  const query = useQueue(queue);
  const { ItemCard, routeName } = VIEW_BY_QUEUE[queue];

  function refetchWithCounts() {
    return Promise.all([query, ...Object.values(countQueries)].map(({ refetch }) => refetch()));
  }

  function openItem({ id }) {
    setSelectedQueue(queue);
    navigation.navigate(routeName, { itemId: id });
  }

  const actions = (
    <>
      <IconButton
        icon="time-outline"
        label={t('audit.all.title')}
        onPress={() => navigation.navigate('AuditLog')}
      />
      <IconButton
        icon="people-outline"
        label={t('users.title')}
        onPress={() => navigation.navigate('ModeratedUsers')}
      />
    </>
  );

  return (
    <Screen title={t('queue.title')} actions={actions}>
      <SegmentedControl
        label={t('queue.title')}
        value={queue}
        onChange={setSelectedQueue}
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
        renderItem={({ item }) => <ItemCard item={item} onPress={() => openItem(item)} />}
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
