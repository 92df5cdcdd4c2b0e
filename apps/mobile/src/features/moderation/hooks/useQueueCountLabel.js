import { useTranslation } from 'react-i18next';

import { MAX_QUEUE_COUNT, useQueueCount } from './useQueue.js';

/**
 * @param {string} queue A `QUEUE` value.
 * @returns {string} How many items are waiting. Until that is known, a space, which keeps the
 *   height of the header.
 */
export function useQueueCountLabel(queue) {
  const { t } = useTranslation('moderation');
  const { data: count } = useQueueCount(queue);
  if (count === undefined) return ' ';
  return t('detail.queueCount', { total: count < MAX_QUEUE_COUNT ? count : `${count}+` });
}
