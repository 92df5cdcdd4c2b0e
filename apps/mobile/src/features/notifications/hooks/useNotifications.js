import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useLiveQuery, usePagedQuery } from '@podmoga/mobile/core/query/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  markNotificationsRead,
  readNotificationPage,
  subscribeToUnreadCount,
} from '../services/notificationService.js';

/** The query key of the notification list. */
export const NOTIFICATIONS_QUERY_KEY = ['notifications'];

/**
 * The user's notifications, newest first. Each loaded page is marked as read on the server, and
 * keeps its `read` values here so that new items stay highlighted during the visit.
 * @returns {{query: object, notifications: import('@podmoga/domain').Notification[]}}
 */
export function useNotifications() {
  const firebase = useFirebase();
  const { userId } = useSession();
  const readItems = (cursor) => readNotificationPage(firebase, { userId, cursor });
  const query = usePagedQuery(NOTIFICATIONS_QUERY_KEY, readItems, { gcTime: 0 });

  const { mutate: markRead } = useMutation({
    mutationFn: (ids) => markNotificationsRead(firebase, userId, ids),
  });
  const notifications = query.data;
  useEffect(() => {
    const unreadItems = (notifications ?? []).filter(({ read }) => !read);
    if (unreadItems.length > 0) markRead(unreadItems.map(({ id }) => id));
  }, [notifications, markRead]);

  return { query, notifications: notifications ?? [] };
}

/** @returns {number} The count of unread notifications, up to 10. */
export function useUnreadNotificationCount() {
  const firebase = useFirebase();
  const { userId } = useSession();
  const { data: unreadCount = 0 } = useLiveQuery({
    queryKey: ['unreadNotificationCount'],
    subscribe: (onData, onError) => subscribeToUnreadCount(firebase, userId, onData, onError),
  });
  return unreadCount;
}
