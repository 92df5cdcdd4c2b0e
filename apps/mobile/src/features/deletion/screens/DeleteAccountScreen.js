import { ROLE } from '@podmoga/domain';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../hooks/useDeleteAccount.js';

// An item with a `role` applies only to a user who holds it.
const REMOVED_ITEMS = [
  { name: 'account', icon: 'person-outline' },
  { name: 'profile', icon: 'id-card-outline', role: ROLE.WORKER },
  { name: 'vacancies', icon: 'briefcase-outline', role: ROLE.EMPLOYER },
  { name: 'documents', icon: 'shield-checkmark-outline' },
  { name: 'lists', icon: 'heart-outline' },
];
const KEPT_ITEMS = [
  { name: 'reviews', icon: 'star-outline', role: ROLE.EMPLOYER },
  { name: 'chats', icon: 'chatbubbles-outline' },
];

function ItemGroup({ title, items }) {
  const { t } = useTranslation('deletion');
  const { user } = useSession();
  return (
    <ListGroup title={title}>
      {items
        .filter(({ role }) => !role || user.roles.includes(role))
        .map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`items.${name}.title`)}
            subtitle={t(`items.${name}.description`)}
          />
        ))}
    </ListGroup>
  );
}

/**
 * Says what deleting the account removes and what stays, and deletes it after a confirmation.
 * @returns {import('react').ReactNode}
 */
export function DeleteAccountScreen() {
  const { t } = useTranslation('deletion');
  const { confirmDeletion, isDeleting } = useDeleteAccount();
  const isOnline = useIsOnline();
  return (
    <Screen
      scroll
      title={t('title')}
      footer={
        <Button
          variant="danger"
          label={t('submit')}
          loading={isDeleting}
          disabled={!isOnline}
          onPress={confirmDeletion}
        />
      }
    >
      <Banner tone="warning" title={t('warningTitle')} message={t('warningMessage')} />
      <ItemGroup title={t('removed')} items={REMOVED_ITEMS} />
      <ItemGroup title={t('kept')} items={KEPT_ITEMS} />
      <Text variant="secondary" tone="secondary">
        {t('alternative')}
      </Text>
    </Screen>
  );
}
