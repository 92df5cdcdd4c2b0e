import { isRetryableError } from '@podmoga/mobile/core/errors/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useIsInForeground } from '@podmoga/mobile/core/hooks/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { markConversationRead } from '../services/conversationService.js';

const MAX_RETRY_COUNT = 2;

/**
 * Marks received messages read while the thread is focused and the app is in the foreground.
 * @param {import('@podmoga/domain').Conversation} conversation
 * @param {import('@podmoga/domain').Message[]} messages The messages on screen, newest first.
 */
export function useMarkConversationRead(conversation, messages) {
  const firebase = useFirebase();
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: () => markConversationRead(firebase, conversation.id),
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
  });

  const lastReceived = messages.find(({ senderId }) => senderId !== userId);
  const hasUnread =
    messages.length > 0 &&
    (lastReceived?.readAt === null || conversation.unreadBy.includes(userId));
  const shouldMark = hasUnread && isFocused && isInForeground && isOnline;

  useEffect(() => {
    if (shouldMark) mutate();
  }, [shouldMark, lastReceived?.id, mutate]);
}
