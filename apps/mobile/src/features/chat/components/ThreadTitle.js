import { ROLE } from '@podmoga/domain';
import { Avatar, Column, Text, Touchable } from '@podmoga/mobile/core/components/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ParticipantName } from './ParticipantName.js';

/** An employer has no profile, so a worker's header leads to the vacancy. */
function getDestination({ workerId, vacancyId }, participant) {
  if (participant.isDeleted || participant.isSuspended) return null;
  if (participant.role === ROLE.WORKER) return ['WorkerProfile', { workerId }];
  return vacancyId && ['VacancyDetail', { vacancyId }];
}

/**
 * The other party and the vacancy, in the header of a thread.
 * @param {{conversation: import('@podmoga/domain').Conversation,
 *   participant: import('../hooks/useParticipant.js').Participant}} props
 * @returns {import('react').ReactNode}
 */
export function ThreadTitle({ conversation, participant }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const destination = getDestination(conversation, participant);
  const Container = destination ? Touchable : View;
  const pressProps = destination && { onPress: () => navigation.navigate(...destination) };

  return (
    <Container style={styles.title} {...pressProps}>
      <Avatar round size={40} {...participant.avatar} />
      <Column flex gap="none">
        <ParticipantName participant={participant} bold />
        <Text variant="secondary" tone="secondary" numberOfLines={1}>
          {conversation.vacancyTitle || t(`common:role.${participant.role}`)}
        </Text>
      </Column>
    </Container>
  );
}

const useStyles = createStyles(({ radius, sizes }) => ({
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radius.sm,
  },
}));
