import { useSession } from '@podmoga/mobile/core/session/index.js';
import { InvitationForm } from '../components/InvitationForm.js';

/**
 * Invites a worker to an interview, then shows the invitation in their thread.
 * @param {{route: {params: {workerId: string, vacancyId?: string | null}}, navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function InterviewInvitationScreen({ route, navigation }) {
  const { workerId, vacancyId } = route.params;
  const { city } = useSession();
  return (
    <InvitationForm
      workerId={workerId}
      vacancyId={vacancyId}
      city={city}
      onSent={(conversationId) => navigation.popTo('ChatThread', { conversationId })}
    />
  );
}
