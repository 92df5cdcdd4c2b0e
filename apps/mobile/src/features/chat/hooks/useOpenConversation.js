import { getConversationId } from '@podmoga/domain';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { startConversation } from '../services/conversationService.js';

/**
 * @returns {(request: {workerId: string, vacancyId?: string}) => Promise<void>} Starts the
 *   employer's conversation with a worker if needed, and opens it. A failure is shown as a toast.
 */
export function useOpenConversation() {
  const firebase = useFirebase();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const isOnline = useIsOnline();
  const { userId } = useSession();
  const { mutateAsync } = useMutation({
    mutationFn: (request) => startConversation(firebase, request),
  });

  return async function openConversation({ workerId, vacancyId }) {
    const conversationId = getConversationId({ employerId: userId, workerId });
    const isStored = Boolean(queryClient.getQueryData(['conversation', conversationId]));
    try {
      if (isOnline || !isStored) await mutateAsync({ workerId, vacancyId });
      if (navigation.isFocused())
        navigation.navigate('ChatThread', { conversationId }, { pop: true });
    } catch (error) {
      toast.showError(error);
    }
  };
}
