import { QueryBoundary, Screen } from '@podmoga/mobile/core/components/index.js';

import { useQueueItem } from '../hooks/useQueue.js';

/**
 * Loads the item of a detail screen, and draws that screen's other states until it has one.
 * @param {{queue: string, itemId: string, title: string,
 *   children: (item: object) => import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function QueueItemBoundary({ queue, itemId, title, children }) {
  const query = useQueueItem(queue, itemId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryBoundary query={query} />
    </Screen>
  );
}
