import { QueryBoundary, Screen } from '@podmoga/mobile/core/components/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '../components/MessageComposer.js';
import { MessageList } from '../components/MessageList.js';
import { ReadOnlyNotice } from '../components/ReadOnlyNotice.js';
import { ThreadActions } from '../components/ThreadActions.js';
import { ThreadSkeleton } from '../components/ThreadSkeleton.js';
import { ThreadTitle } from '../components/ThreadTitle.js';
import { useConversation } from '../hooks/useConversation.js';
import { useMarkConversationRead } from '../hooks/useMarkConversationRead.js';
import { useParticipant } from '../hooks/useParticipant.js';
import { useThread } from '../hooks/useThread.js';

function OpenThread({ conversation }) {
  const listRef = useRef(null);
  const participant = useParticipant(conversation);
  const { isBlocked, unblockUser } = useBlockedUsers();
  const thread = useThread(conversation.id);
  useMarkConversationRead(conversation, thread.items);

  const isReadOnly = participant.isDeleted || participant.isSuspended || isBlocked(participant.id);
  // Without a title the thread shows neither the vacancy nor the cover message of a suspended party.
  const vacancyTitle = participant.isSuspended ? null : conversation.vacancyTitle;
  const parties = { conversation: { ...conversation, vacancyTitle }, participant, isReadOnly };
  const footer = isReadOnly ? (
    <ReadOnlyNotice participant={participant} onUnblock={() => unblockUser(participant.id)} />
  ) : (
    <MessageComposer
      conversationId={conversation.id}
      onSend={() => listRef.current?.scrollToOffset({ offset: 0 })}
    />
  );

  return (
    <Screen
      title={<ThreadTitle {...parties} />}
      actions={<ThreadActions {...parties} />}
      footer={footer}
    >
      <MessageList ref={listRef} thread={thread} {...parties} />
    </Screen>
  );
}

/**
 * The messages of one conversation.
 * @param {{route: {params: {conversationId: string}}}} props
 * @returns {import('react').ReactNode}
 */
export function ChatThreadScreen({ route }) {
  const { t } = useTranslation('chat');
  const query = useConversation(route.params.conversationId);
  if (query.data) return <OpenThread key={query.data.id} conversation={query.data} />;
  return (
    <Screen title={t('thread.title')}>
      <QueryBoundary query={query} skeleton={<ThreadSkeleton />} />
    </Screen>
  );
}
