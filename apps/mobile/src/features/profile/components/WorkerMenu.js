import { LISTING_TYPE, REPORT_TARGET_TYPE, ROLE } from '@podmoga/domain';
import { ActionSheet, IconButton, useDisclosure } from '@podmoga/mobile/core/components/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { FavoriteButton } from '@podmoga/mobile/features/favorites/components/FavoriteButton.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/**
 * The header's heart and menu on another user's profile.
 * @param {{worker: import('@podmoga/domain').WorkerProfile}} props
 * @returns {import('react').ReactNode}
 */
export function WorkerMenu({ worker }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { user } = useSession();
  const { getBlockAction } = useBlockedUsers();
  const { open, sheetProps } = useDisclosure();
  const reportTarget = { targetType: REPORT_TARGET_TYPE.PROFILE, targetId: worker.id };

  const actions = [
    user.roles.includes(ROLE.EMPLOYER) && {
      label: t('view.review'),
      icon: 'star-outline',
      onPress: () => navigation.navigate('ReviewEditor', { workerId: worker.id }),
    },
    {
      label: t('common:action.report'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('CreateReport', reportTarget),
    },
    getBlockAction(worker.id),
  ];

  return (
    <>
      <FavoriteButton listingType={LISTING_TYPE.WORKER} listing={worker} />
      <IconButton icon="ellipsis-horizontal" label={t('common:action.more')} onPress={open} />
      <ActionSheet title={worker.displayName} actions={actions} {...sheetProps} />
    </>
  );
}
