import { REPORT_TARGET_TYPE, ROLE } from '@podmoga/domain';
import { ActionSheet, IconButton, useDisclosure } from '@podmoga/mobile/core/components/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCallUser } from '../hooks/useCallUser.js';

/**
 * The call button and the menu of a thread.
 * @param {{conversation: import('@podmoga/domain').Conversation,
 *   participant: import('../hooks/useParticipant.js').Participant, isReadOnly: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function ThreadActions({ conversation, participant, isReadOnly }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const callUser = useCallUser();
  const { getBlockAction } = useBlockedUsers();
  const menu = useDisclosure();
  if (participant.isDeleted || participant.isSuspended) return null;

  const { workerId, vacancyId } = conversation;
  const isWorker = participant.role === ROLE.WORKER;
  const hasMessages = conversation.lastMessageAt !== null;
  const actions = [
    isWorker &&
      !isReadOnly && {
        icon: 'calendar-outline',
        label: t('menu.invite'),
        onPress: () => navigation.navigate('InterviewInvitation', { workerId, vacancyId }),
      },
    isWorker && {
      icon: 'star-outline',
      label: t('menu.review'),
      description: hasMessages ? undefined : t('menu.reviewUnavailable'),
      disabled: !hasMessages,
      onPress: () => navigation.navigate('ReviewEditor', { workerId }),
    },
    {
      icon: 'flag-outline',
      label: t('common:action.report'),
      onPress: () =>
        navigation.navigate('CreateReport', {
          targetType: REPORT_TARGET_TYPE.PROFILE,
          targetId: participant.id,
        }),
    },
    getBlockAction(participant.id),
  ];

  return (
    <>
      {participant.callAllowed && !isReadOnly && (
        <IconButton
          icon="call-outline"
          tone="primary"
          label={t('call.action')}
          onPress={() => callUser(participant.id)}
        />
      )}
      <IconButton icon="ellipsis-horizontal" label={t('common:action.more')} onPress={menu.open} />
      <ActionSheet {...menu.sheetProps} title={participant.name} actions={actions} />
    </>
  );
}
