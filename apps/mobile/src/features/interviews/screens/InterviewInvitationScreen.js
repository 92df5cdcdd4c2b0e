import { getCity } from '@podmoga/domain';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useVacancy } from '@podmoga/mobile/features/vacancies/hooks/useVacancyQueries.js';
import { InvitationForm } from '../components/InvitationForm.js';

function VacancyInvitationForm({ city, ...props }) {
  const { data: vacancy } = useVacancy(props.vacancyId);
  return <InvitationForm {...props} city={vacancy ? getCity(vacancy.cityId) : city} />;
}

/**
 * Invites a worker to an interview in the vacancy's city, or else the employer's, then shows the
 * invitation in their thread.
 * @param {{route: {params: {workerId: string, vacancyId?: string | null}}, navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function InterviewInvitationScreen({ route, navigation }) {
  const { workerId, vacancyId } = route.params;
  const { city } = useSession();
  const Form = vacancyId ? VacancyInvitationForm : InvitationForm;

  function openThread(conversationId) {
    // Once the user has left, `popTo` would replace the screen on top, which may be the tabs.
    if (navigation.isFocused()) navigation.popTo('ChatThread', { conversationId });
  }

  return <Form workerId={workerId} vacancyId={vacancyId} city={city} onSent={openThread} />;
}
