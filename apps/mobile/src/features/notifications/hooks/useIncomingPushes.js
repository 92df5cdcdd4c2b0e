import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';
import { NOTIFICATIONS_QUERY_KEY } from './useNotifications.js';
import { useOpenTarget } from './useOpenTarget.js';

/** Opens a tapped push, and hides the banner of one whose chat thread is on screen. */
export function useIncomingPushes() {
  const { pushGateway } = useAdapters();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const navigation = useContext(NavigationContainerRefContext);
  const openTarget = useOpenTarget(navigation);

  /** `null` for a push to another account that used this device, or for the open thread. */
  const findTarget = useEffectEvent(({ data }) => {
    const target = JSON.parse(data.target ?? 'null');
    if (target?.userId !== userId) return null;
    const route = navigation.getCurrentRoute();
    const isOpenThread =
      route?.name === 'ChatThread' && route.params.conversationId === target.params?.conversationId;
    return isOpenThread ? null : target;
  });

  const openPush = useEffectEvent((payload) => {
    const target = findTarget(payload);
    if (target) openTarget(target);
  });

  useEffect(() => {
    pushGateway.setForegroundFilter((payload) => findTarget(payload) !== null);
    const unsubscribers = [
      pushGateway.onOpen((payload) => openPush(payload)),
      pushGateway.onMessage(() =>
        queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
      ),
    ];
    return () => {
      pushGateway.setForegroundFilter(() => false);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [pushGateway, queryClient]);
}
