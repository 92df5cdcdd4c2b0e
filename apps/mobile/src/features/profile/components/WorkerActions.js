import { ROLE } from '@podmoga/domain';
import { Banner, Button, IconButton, Row } from '@podmoga/mobile/core/components/index.js';
import { usePublicUser, useSession } from '@podmoga/mobile/core/session/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { useCallUser } from '@podmoga/mobile/features/chat/hooks/useCallUser.js';
import { useOpenConversation } from '@podmoga/mobile/features/chat/hooks/useOpenConversation.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

function ContactActions({ workerId, vacancyId }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const publicUser = usePublicUser(workerId);
  const openConversation = useOpenConversation();
  const callUser = useCallUser();
  return (
    <Row>
      <Button
        flex
        icon="chatbubble"
        label={t('view.write')}
        onPress={() => openConversation({ workerId, vacancyId })}
      />
      {publicUser?.callAllowed && (
        <IconButton
          variant="tonal"
          size="large"
          icon="call"
          label={t('view.call')}
          onPress={() => callUser(workerId)}
        />
      )}
      <IconButton
        variant="tonal"
        size="large"
        icon="calendar"
        label={t('view.invite')}
        onPress={() => navigation.navigate('InterviewInvitation', { workerId, vacancyId })}
      />
    </Row>
  );
}

/**
 * The footer of a profile: contact actions for an employer, and Edit for its owner.
 * @param {{workerId: string, vacancyId?: string}} props `vacancyId` is the subject of a new chat.
 * @returns {import('react').ReactNode}
 */
export function WorkerActions({ workerId, vacancyId }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { user } = useSession();
  const { isBlocked, unblockUser } = useBlockedUsers();

  if (workerId === user.id) {
    return (
      <Button icon="pencil" label={t('edit')} onPress={() => navigation.replace('ProfileEditor')} />
    );
  }
  if (isBlocked(workerId)) {
    const action = { label: t('blocking:unblock'), onPress: () => unblockUser(workerId) };
    return <Banner tone="neutral" icon="ban-outline" message={t('view.blocked')} action={action} />;
  }
  if (!user.roles.includes(ROLE.EMPLOYER)) {
    const openAccount = () => navigation.popTo('Home', { screen: 'Account' });
    return (
      <Banner
        message={t('view.employersOnly')}
        action={{ label: t('view.toAccount'), onPress: openAccount }}
      />
    );
  }
  return <ContactActions workerId={workerId} vacancyId={vacancyId} />;
}
