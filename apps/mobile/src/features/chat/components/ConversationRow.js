import { MESSAGE_KIND, getMessagePreview } from '@podmoga/domain';
import {
  Avatar,
  Column,
  CountBadge,
  Row,
  Text,
  Touchable,
  useIsLargeFont,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { DELIVERY_STATUS, useQueueEntries } from '../hooks/useChatQueue.js';
import { useParticipant } from '../hooks/useParticipant.js';
import { ParticipantName } from './ParticipantName.js';

function describeLastMessage(t, { lastMessage, userId, participant }) {
  if (participant.isDeleted || participant.isSuspended) return t('inbox.closed');
  if (!lastMessage) return t('inbox.noMessages');
  if (lastMessage.kind === MESSAGE_KIND.INVITATION) return t('inbox.invitation');
  if (!lastMessage.text) return t('message.hidden');
  const { senderId, text } = lastMessage;
  return senderId === userId ? t('inbox.ownMessage', { text }) : text;
}

function describeUnsentEntry(t, entry) {
  const text = getMessagePreview(entry.text);
  return entry.status === DELIVERY_STATUS.FAILED
    ? t('inbox.failedMessage', { text })
    : t('inbox.pendingMessage', { text });
}

/**
 * One conversation of the inbox. An unsent message takes the place of the last stored one.
 * @param {{conversation: import('@podmoga/domain').Conversation}} props
 * @returns {import('react').ReactNode}
 */
export function ConversationRow({ conversation }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  const navigation = useNavigation();
  const { userId } = useSession();
  const { formatTime, formatDayLabel } = useFormat();
  const participant = useParticipant(conversation);
  const unsentEntry = useQueueEntries(conversation.id)
    .filter(({ status }) => status !== DELIVERY_STATUS.SENT)
    .pop();

  const { lastMessage, updatedAt } = conversation;
  const vacancyTitle = participant.isSuspended ? null : conversation.vacancyTitle;
  const unreadCount = conversation.unreadCounts[userId] ?? 0;
  const time = isToday(updatedAt) ? formatTime(updatedAt) : formatDayLabel(updatedAt);
  const preview = unsentEntry
    ? describeUnsentEntry(t, unsentEntry)
    : describeLastMessage(t, { lastMessage, userId, participant });
  const previewTone = unreadCount > 0 ? 'default' : 'secondary';
  const unreadLabel = unreadCount > 0 && t('inbox.unread', { count: unreadCount });
  const timeText = (
    <Text variant="caption" tone={unreadCount > 0 ? 'primary' : 'secondary'}>
      {time}
    </Text>
  );

  return (
    <Touchable
      aria-label={[participant.name, unreadLabel, vacancyTitle, preview, time]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('ChatThread', { conversationId: conversation.id })}
      style={styles.row}
    >
      <Avatar round size={56} {...participant.avatar} />
      <Column flex gap="none">
        <Row>
          <Column flex>
            <ParticipantName participant={participant} />
          </Column>
          {!isLargeFont && timeText}
        </Row>
        {vacancyTitle ? (
          <Text variant="secondary" tone="primary" numberOfLines={1}>
            {vacancyTitle}
          </Text>
        ) : null}
        <Row justify="space-between">
          <Text
            variant={unreadCount > 0 ? 'label' : 'secondary'}
            tone={unsentEntry?.status === DELIVERY_STATUS.FAILED ? 'error' : previewTone}
            numberOfLines={vacancyTitle && !isLargeFont ? 1 : 2}
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
        {isLargeFont && timeText}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
}));
