import { CONTACT_KIND, formatContact, getCity, ROLE } from '@podmoga/domain';
import {
  Avatar,
  Button,
  Card,
  Column,
  Row,
  Tag,
  TagRow,
  Text,
  useConfirm,
  useToast,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSetModeratorRole, useSetUserBlocked } from '../hooks/useModeratedUsers.js';

/** A button that confirms, runs `mutation` with `change`, and reports the outcome. */
function UserActionButton({ textKey, name, mutation, change, variant }) {
  const { t } = useTranslation('moderation');
  const confirm = useConfirm();
  const toast = useToast();

  async function confirmAndRun() {
    const isConfirmed = await confirm({
      title: t(`users.${textKey}.question`, { name }),
      message: t(`users.${textKey}.consequence`),
      confirmLabel: t(`users.${textKey}.label`),
      destructive: variant.startsWith('danger'),
    });
    if (!isConfirmed) return;
    try {
      await mutation.mutateAsync(change);
      toast.show(t(`users.${textKey}.done`));
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <Button
      size="small"
      variant={variant}
      label={t(`users.${textKey}.label`)}
      onPress={confirmAndRun}
    />
  );
}

/**
 * An account as moderators see it, with blocking and, optionally, its contacts and moderator role.
 * @param {{user: import('@podmoga/mobile/core/session/useSession.js').User, detailed?: boolean,
 *   hasHistoryLink?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function ModeratedUserCard({ user, detailed = false, hasHistoryLink = true }) {
  const { t } = useTranslation('moderation');
  const { formatDate, formatCityName } = useFormat();
  const navigation = useNavigation();
  const isOwnAccount = useSession().userId === user.id;
  const blockMutation = useSetUserBlocked();
  const roleMutation = useSetModeratorRole();
  const name = user.displayName || t('users.unnamed');
  const isModerator = user.roles.includes(ROLE.MODERATOR);
  const contacts = Object.values(CONTACT_KIND)
    .filter((kind) => detailed && user[kind])
    .map((kind) => formatContact({ kind, value: user[kind] }));
  const details = [
    user.cityId && formatCityName(getCity(user.cityId)),
    t('users.registeredAt', { date: formatDate(user.createdAt) }),
  ];

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Avatar name={user.displayName} size={44} />
        <Column gap="none" flex>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary" tone="secondary">
            {[details.filter(Boolean).join(' · '), ...contacts].join('\n')}
          </Text>
        </Column>
      </Row>
      <TagRow>
        {user.blocked && <Tag tone="error" icon="ban" label={t('users.blocked')} />}
        {user.roles.map((role) => (
          <Tag key={role} label={t(`common:role.${role}`)} />
        ))}
      </TagRow>
      {hasHistoryLink && (
        <Button
          size="small"
          variant="outline"
          icon="time-outline"
          label={t('audit.account.title')}
          onPress={() => navigation.push('AuditLog', { userId: user.id })}
        />
      )}
      {!isOwnAccount && (
        <UserActionButton
          textKey={user.blocked ? 'unblock' : 'block'}
          variant={user.blocked ? 'tonal' : 'dangerTonal'}
          name={name}
          mutation={blockMutation}
          change={{ userId: user.id, blocked: !user.blocked }}
        />
      )}
      {detailed && !isOwnAccount && (isModerator || !user.blocked) && (
        <UserActionButton
          textKey={isModerator ? 'revokeModerator' : 'grantModerator'}
          variant={isModerator ? 'dangerText' : 'text'}
          name={name}
          mutation={roleMutation}
          change={{ userId: user.id, isModerator: !isModerator }}
        />
      )}
    </Card>
  );
}
