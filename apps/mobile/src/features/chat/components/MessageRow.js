import { INVITATION_STATUS, MESSAGE_KIND } from '@podmoga/domain';
import { Column, Text } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { InvitationCard } from '@podmoga/mobile/features/interviews/components/InvitationCard.js';
import { ScamWarning } from '@podmoga/mobile/features/safety/components/ScamWarning.js';
import { DELIVERY_STATUS } from '../hooks/useChatQueue.js';
import { FailedMessageActions } from './FailedMessageActions.js';
import { HiddenMessage, MessageBubble } from './MessageBubble.js';
import { MessageFooter } from './MessageFooter.js';

function MessageContent({ message, conversation, participantName, isReadOnly, onOpenMenu }) {
  // A hidden invitation has an empty `invitePlace`, but an accepted one can still be cancelled.
  if (message.hidden && message.inviteStatus !== INVITATION_STATUS.ACCEPTED) {
    return <HiddenMessage isOwn={message.deliveryStatus !== null} />;
  }
  if (message.kind === MESSAGE_KIND.TEXT) {
    return <MessageBubble message={message} onLongPress={onOpenMenu} />;
  }
  return (
    <InvitationCard
      invitation={message}
      conversation={conversation}
      participantName={participantName}
      isReadOnly={isReadOnly}
      onLongPress={message.hidden ? undefined : onOpenMenu}
    >
      <MessageFooter message={message} tone="secondary" />
    </InvitationCard>
  );
}

/**
 * One message with its day separator, and any warning or recovery actions under it.
 * @param {{message: import('../services/buildThreadItems.js').ThreadItem,
 *   conversation: import('@podmoga/domain').Conversation, participantName: string,
 *   isReadOnly: boolean, onOpenMenu: () => void, onReport: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function MessageRow({ onReport, ...props }) {
  const styles = useStyles();
  const { formatDayLabel } = useFormat();
  const { message } = props;
  const isReceived = message.deliveryStatus === null;

  return (
    <Column gap="xs" align={isReceived ? 'flex-start' : 'flex-end'} style={styles.row}>
      {message.startsDay && (
        <Text variant="secondary" tone="secondary" align="center" style={styles.day}>
          {formatDayLabel(message.sentAt)}
        </Text>
      )}
      <MessageContent {...props} />
      {isReceived && !message.hidden && (
        <ScamWarning text={message.text || (message.invitePlace ?? '')} onReport={onReport} />
      )}
      {message.deliveryStatus === DELIVERY_STATUS.FAILED && (
        <FailedMessageActions clientId={message.id} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.xs },
  day: { alignSelf: 'stretch', paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
