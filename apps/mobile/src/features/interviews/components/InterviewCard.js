import { Avatar, Card, Column, Icon, Row } from '@podmoga/mobile/core/components/index.js';
import { ParticipantName } from '@podmoga/mobile/features/chat/components/ParticipantName.js';
import { useParticipant } from '@podmoga/mobile/features/chat/hooks/useParticipant.js';
import { useNavigation } from '@react-navigation/native';
import { AddToCalendarButton } from './AddToCalendarButton.js';
import { InterviewDetails } from './InterviewDetails.js';

/**
 * An accepted interview; it opens its conversation.
 * @param {{interview: import('@podmoga/domain').Interview, withCalendar?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function InterviewCard({ interview, withCalendar = false }) {
  const navigation = useNavigation();
  const participant = useParticipant(interview);
  const { conversationId } = interview;
  return (
    <Card
      onPress={() => navigation.navigate('ChatThread', { conversationId })}
      footer={
        withCalendar && (
          <AddToCalendarButton interview={interview} participantName={participant.name} />
        )
      }
    >
      <Row gap="md">
        <Avatar round size={40} {...participant.avatar} />
        <Column flex>
          <ParticipantName participant={participant} />
        </Column>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Row>
      <InterviewDetails interview={interview} />
    </Card>
  );
}
