import { DomainError, ERROR_CODE, LIMITS } from '@podmoga/domain';
import { useConfirm, useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { updateBlockList } from '../services/blockingService.js';
import { useBlockedUserIds } from './useBlockedUserIds.js';

/**
 * @typedef {object} BlockedUsers
 * @property {string[]} blockedUserIds Empty until loaded; keeps its identity while unchanged.
 * @property {(userId: string) => boolean} isBlocked
 * @property {(userId: string) => Promise<void>} confirmBlockUser Asks first.
 * @property {(userId: string) => void} unblockUser
 * @property {(userId: string) => object} getBlockAction The `ActionSheet` item that blocks or unblocks.
 */

const NO_USER_IDS = [];

/**
 * The people whom the user has blocked. The outcome of a change is shown as a toast.
 * @returns {BlockedUsers}
 */
export function useBlockedUsers() {
  const { t } = useTranslation('blocking');
  const firebase = useFirebase();
  const confirm = useConfirm();
  const toast = useToast();
  const { userId } = useSession();
  const { data: blockedUserIds = NO_USER_IDS } = useBlockedUserIds();

  const { mutate } = useMutation({
    mutationFn: (change) => {
      if (change.isBlocked && blockedUserIds.length >= LIMITS.BLOCKED_USER_MAX_COUNT) {
        throw new DomainError(ERROR_CODE.LIST_FULL, { max: LIMITS.BLOCKED_USER_MAX_COUNT });
      }
      return updateBlockList(firebase, { userId, ...change });
    },
    onSuccess: (_result, change) => toast.show(change.isBlocked ? t('blocked') : t('unblocked')),
    onError: toast.showError,
  });

  function isBlocked(otherUserId) {
    return blockedUserIds.includes(otherUserId);
  }

  async function confirmBlockUser(otherUserId) {
    const isConfirmed = await confirm({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('block'),
      destructive: true,
    });
    if (isConfirmed) mutate({ otherUserId, isBlocked: true });
  }

  function unblockUser(otherUserId) {
    mutate({ otherUserId, isBlocked: false });
  }

  function getBlockAction(otherUserId) {
    if (isBlocked(otherUserId)) {
      const onPress = () => unblockUser(otherUserId);
      return { label: t('unblock'), icon: 'lock-open-outline', onPress };
    }
    const onPress = () => confirmBlockUser(otherUserId);
    return { label: t('block'), icon: 'ban-outline', destructive: true, onPress };
  }

  return { blockedUserIds, isBlocked, confirmBlockUser, unblockUser, getBlockAction };
}
