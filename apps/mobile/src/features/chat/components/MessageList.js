import { ROLE } from '@podmoga/domain';
import {
  Banner,
  Column,
  Divider,
  EmptyState,
  QueryBoundary,
  Spinner,
} from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage } from '@podmoga/mobile/core/errors/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useMessageMenu } from '../hooks/useMessageMenu.js';
import { MessageMenu } from './MessageMenu.js';
import { MessageRow } from './MessageRow.js';
import { ThreadSkeleton } from './ThreadSkeleton.js';
import { VacancyContext } from './VacancyContext.js';

/** A new message moves the list only for a reader who is already at its end. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function hideSuspendedSender(message, { id, isSuspended }) {
  const isHidden = isSuspended && message.senderId === id;
  return isHidden ? { ...message, hidden: true, invitePlace: '' } : message;
}

function ThreadStart({ thread: { items, hasOlder, olderPage }, conversation, participant }) {
  const { t } = useTranslation('chat');
  if (olderPage.error) {
    const action = { label: t('common:action.retry'), onPress: olderPage.load };
    return <Banner tone="warning" message={getErrorMessage(t, olderPage.error)} action={action} />;
  }
  if (hasOlder) return <Spinner aria-label={t('thread.loading')} />;
  return (
    <Column>
      {conversation.vacancyId && conversation.vacancyTitle ? (
        <VacancyContext
          conversation={conversation}
          isOwnResponse={participant.role !== ROLE.WORKER}
        />
      ) : null}
      {items.length === 0 && (
        <EmptyState
          compact
          icon="chatbubble-ellipses-outline"
          title={t('thread.emptyTitle')}
          message={t('thread.emptyMessage')}
        />
      )}
    </Column>
  );
}

/**
 * The messages, newest at the bottom; scrolling up loads older pages.
 * @param {{ref: import('react').Ref<FlatList>, thread: import('../hooks/useThread.js').Thread,
 *   conversation: import('@podmoga/domain').Conversation,
 *   participant: import('../hooks/useParticipant.js').Participant, isReadOnly: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function MessageList({ ref, thread, conversation, participant, isReadOnly }) {
  const styles = useStyles();
  const menu = useMessageMenu(conversation.id);
  const { items, latestQuery, olderPage } = thread;

  if (latestQuery.data === undefined && items.length === 0) {
    return <QueryBoundary query={latestQuery} skeleton={<ThreadSkeleton />} />;
  }
  return (
    <>
      <Divider />
      <FlatList
        ref={ref}
        inverted
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <MessageRow
            message={hideSuspendedSender(item, participant)}
            conversation={conversation}
            participantName={participant.name}
            isReadOnly={isReadOnly}
            onOpenMenu={() => menu.open(item)}
            onReport={() => menu.reportMessage(item)}
          />
        )}
        ListFooterComponent={<ThreadStart {...{ thread, conversation, participant }} />}
        ListFooterComponentStyle={styles.start}
        onEndReached={olderPage.error ? undefined : olderPage.load}
        onEndReachedThreshold={0.5}
        initialNumToRender={15}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      <MessageMenu menu={menu} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The list is inverted, so `flex-end` starts a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  start: { paddingVertical: spacing.xs },
}));
