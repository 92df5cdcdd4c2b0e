import { ERROR_CODE } from '@podmoga/domain';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { decideVerification, resolveReport } from '../services/decisionService.js';
import { findNextQueueItem, QUEUE } from '../services/queueService.js';
import { AUDIT_LOG_QUERY_KEY } from './useAuditLog.js';
import { useRemoveQueueItem } from './useQueue.js';

const STALE_ITEM_ERROR_CODES = [
  ERROR_CODE.ALREADY_DECIDED,
  ERROR_CODE.INVALID_TRANSITION,
  ERROR_CODE.NOT_FOUND,
];

/**
 * Decides a queue item, then replaces the screen with the next one, or returns to the queue.
 * @param {string} queue The `QUEUE` value of the list that holds `item`.
 * @param {object} item
 * @returns {{decide: (decision: unknown, successMessage: string) => void, pendingDecision: any,
 *   skipItem: () => Promise<void>}} `pendingDecision` is `null` unless a decision is being sent.
 */
export function useQueueDecision(queue, item) {
  const { t } = useTranslation('moderation');
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const route = useRoute();
  const toast = useToast();
  const { userId: moderatorId } = useSession();
  const removeQueueItem = useRemoveQueueItem(queue);
  const sendDecision = queue === QUEUE.VERIFICATIONS ? decideVerification : resolveReport;

  async function openNextItem() {
    // Without a next item, for whatever cause, the queue's own screen shows the state.
    const nextItem =
      queue !== QUEUE.DECIDED &&
      (await findNextQueueItem(firebase, { queue, item, moderatorId }).catch(() => null));
    if (!navigation.isFocused()) return;
    if (nextItem) navigation.replace(route.name, { itemId: nextItem.id });
    else navigation.goBack();
  }

  function closeItem() {
    removeQueueItem(item.id);
    queryClient.invalidateQueries({ queryKey: AUDIT_LOG_QUERY_KEY });
    return openNextItem();
  }

  const mutation = useMutation({
    mutationFn: ({ decision }) => sendDecision(firebase, item, decision),
    async onSuccess(_result, { successMessage }) {
      toast.show(successMessage);
      await closeItem();
    },
    async onError(error) {
      const isStale = STALE_ITEM_ERROR_CODES.includes(error.code);
      toast.showError(isStale ? t('detail.staleItem') : error);
      if (isStale) await closeItem();
    },
  });

  return {
    decide: (decision, successMessage) => mutation.mutate({ decision, successMessage }),
    pendingDecision: mutation.isPending ? mutation.variables.decision : null,
    skipItem: openNextItem,
  };
}
