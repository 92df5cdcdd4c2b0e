import { INVITATION_STATUS, getParticipantRole } from '@podmoga/domain';
import { Card, Row, Tag, useIsLargeFont } from '@podmoga/mobile/core/components/index.js';
import { useCurrentTime } from '@podmoga/mobile/core/hooks/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { MeetingChecklist } from '@podmoga/mobile/features/safety/components/MeetingChecklist.js';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { AddToCalendarButton } from './AddToCalendarButton.js';
import { InterviewDetails } from './InterviewDetails.js';
import { InvitationActions } from './InvitationActions.js';

const { PENDING, ACCEPTED } = INVITATION_STATUS;
const TONE_BY_STATUS = { [PENDING]: 'warning', [ACCEPTED]: 'success' };

/**
 * An interview invitation in a thread. `children` is its last line.
 * @param {{invitation: import('@podmoga/domain').Message,
 *   conversation: import('@podmoga/domain').Conversation, participantName: string,
 *   isReadOnly: boolean, onLongPress?: () => void, children?: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function InvitationCard({
  invitation,
  conversation,
  participantName,
  isReadOnly,
  onLongPress,
  children,
}) {
  const { t } = useTranslation('interviews');
  const styles = useStyles();
  const isLargeFont = useIsLargeFont();
  const { userId } = useSession();
  const role = getParticipantRole(conversation, userId);
  const isUpcoming = invitation.inviteAt > useCurrentTime();
  const { inviteStatus } = invitation;
  const status = inviteStatus === PENDING && !isUpcoming ? 'expired' : inviteStatus;
  const isOpen = isUpcoming && [PENDING, ACCEPTED].includes(status);

  return (
    <Card style={isLargeFont ? styles.fullWidthCard : styles.card} contentStyle={styles.content}>
      <Pressable
        role="article"
        accessibilityActions={onLongPress && [{ name: 'longpress', label: t('chat:message.menu') }]}
        onAccessibilityAction={onLongPress}
        onLongPress={onLongPress}
        style={styles.summary}
      >
        <Row wrap justify="space-between">
          <Tag tone="info" icon="calendar" label={t('interview')} />
          <Tag tone={TONE_BY_STATUS[status]} label={t(`status.${status}`)} />
        </Row>
        <InterviewDetails interview={invitation} isActive={isOpen} />
      </Pressable>
      {isOpen && status === ACCEPTED && !isReadOnly && (
        <>
          <MeetingChecklist role={role} />
          <AddToCalendarButton interview={invitation} participantName={participantName} />
        </>
      )}
      {isOpen && (
        <InvitationActions
          invitation={invitation}
          conversationId={conversation.id}
          role={role}
          isReadOnly={isReadOnly}
        />
      )}
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Both tags fit on one line from this width, which is the whole thread on a 320 pt screen.
  card: { width: '90%', minWidth: 288 },
  fullWidthCard: { width: '100%' },
  content: { gap: spacing.sm, paddingBottom: spacing.sm },
  summary: { gap: spacing.md, paddingBottom: spacing.xs },
}));
