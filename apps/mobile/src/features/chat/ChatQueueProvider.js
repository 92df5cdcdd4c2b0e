import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useIsInForeground } from '@podmoga/mobile/core/hooks/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useUserStorage } from '@podmoga/mobile/core/storage/index.js';
import { useEffect, useMemo } from 'react';
import { ChatQueueContext } from './hooks/useChatQueue.js';
import { createChatQueue } from './services/createChatQueue.js';
import { sendTextMessage } from './services/messageService.js';

/**
 * Sends the signed-in user's queued messages whenever the device is online, on any screen.
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactElement}
 */
export function ChatQueueProvider({ children }) {
  const firebase = useFirebase();
  const storage = useUserStorage();
  const { system } = useAdapters();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  const queue = useMemo(
    () =>
      createChatQueue({
        userId,
        storage,
        sendMessage: (entry) => sendTextMessage(firebase, entry),
        createId: system.createUuid,
      }),
    [firebase, storage, system, userId],
  );

  // `isInForeground` is a dependency so that a return to the app skips the retry delay.
  useEffect(() => {
    if (isOnline) queue.resume();
    return queue.pause;
  }, [queue, isOnline, isInForeground]);

  return <ChatQueueContext value={queue}>{children}</ChatQueueContext>;
}
