import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useFirebase } from '@podmoga/mobile/core/firebase/hooks.js';
import { useStoredState } from '@podmoga/mobile/core/storage/index.js';
import { useRequestPushPermission } from '@podmoga/mobile/features/notifications/hooks/useRequestPushPermission.js';
import { useMutation } from '@tanstack/react-query';
import { sendInvitation } from '../services/interviewService.js';

/**
 * Resending unchanged values reuses their `clientId`, also after a restart, so a lost answer
 * creates no second invitation.
 * @param {{workerId: string, vacancyId?: string | null, cityId: string}} target
 * @returns {(values: {date: string, time: string, place: string}) => Promise<{conversationId: string}>}
 */
export function useSendInvitation(target) {
  const firebase = useFirebase();
  const { system } = useAdapters();
  const requestPushPermission = useRequestPushPermission();
  const [lastAttempt, setLastAttempt] = useStoredState(`invitation/${target.workerId}`, null);
  const { mutateAsync } = useMutation({
    mutationFn: (invitation) => sendInvitation(firebase, invitation),
    onSuccess() {
      setLastAttempt(null);
      requestPushPermission();
    },
  });

  return function submitInvitation({ date, time, place }) {
    const content = JSON.stringify([target.cityId, date, time, place]);
    const clientId = lastAttempt?.content === content ? lastAttempt.clientId : system.createUuid();
    setLastAttempt({ content, clientId });
    return mutateAsync({ ...target, date, time, place, clientId });
  };
}
