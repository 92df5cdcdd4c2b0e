import {
  Avatar,
  Button,
  Card,
  EmptyState,
  PagedList,
  Row,
  Screen,
  Skeleton,
  SkeletonList,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useImageUrl } from '@podmoga/mobile/core/firebase/hooks.js';
import { getPublicUserName, usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { createStyles } from '@podmoga/mobile/core/theme/index.js';
import { useTranslation } from 'react-i18next';

import { useBlockedUserIds } from '../hooks/useBlockedUserIds.js';
import { useBlockedUsers } from '../hooks/useBlockedUsers.js';

function BlockedUserCard({ userId, onUnblock }) {
  const { t } = useTranslation('blocking');
  const styles = useStyles();
  const getImageUrl = useImageUrl();
  const publicUser = usePublicUser(userId);
  const name = getPublicUserName(t, publicUser);
  return (
    <Card>
      <Row wrap justify="flex-end">
        <Row gap="md" style={styles.person}>
          <Avatar
            round
            size={40}
            uri={getImageUrl(publicUser?.photoUrl, { thumbnail: true })}
            name={publicUser?.displayName}
          />
          {name ? <Text>{name}</Text> : <Skeleton width={96} height={16} />}
        </Row>
        <Button
          variant="tonal"
          size="small"
          label={t('unblock')}
          aria-label={t('unblockUser', { name })}
          onPress={() => onUnblock(userId)}
        />
      </Row>
    </Card>
  );
}

/**
 * The people whom the user has blocked, each with an unblock button.
 * @returns {import('react').ReactNode}
 */
export function BlockedUsersScreen() {
  const { t } = useTranslation('blocking');
  const query = useBlockedUserIds();
  const { blockedUserIds, unblockUser } = useBlockedUsers();

  const description = blockedUserIds.length > 0 && (
    <Text variant="secondary" tone="secondary">
      {t('description')}
    </Text>
  );

  return (
    <Screen title={t('title')}>
      <PagedList
        query={query}
        items={blockedUserIds.map((id) => ({ id }))}
        renderItem={({ item }) => <BlockedUserCard userId={item.id} onUnblock={unblockUser} />}
        header={description}
        skeleton={<SkeletonList variant="row" />}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ person: { flex: 1, minWidth: 160 } }));
