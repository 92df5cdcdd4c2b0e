import { PagedList } from '@podmoga/mobile/core/components/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { useApplicantProfiles, useVacancyResponses } from '../hooks/useResponseQueries.js';
import { ApplicantCard } from './ApplicantCard.js';

/**
 * The live responses to `vacancy` that are in `statuses`.
 * @param {{vacancy: import('@podmoga/domain').Vacancy, statuses: string[],
 *   empty: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function ApplicantList({ vacancy, statuses, empty }) {
  const query = useVacancyResponses(vacancy.id, statuses);
  const { isBlocked } = useBlockedUsers();
  const responses = (query.data ?? []).filter(({ workerId }) => !isBlocked(workerId));
  const getProfile = useApplicantProfiles(responses.map(({ workerId }) => workerId));
  return (
    <PagedList
      query={query}
      items={responses}
      empty={empty}
      renderItem={({ item }) => (
        <ApplicantCard response={item} vacancy={vacancy} profile={getProfile(item.workerId)} />
      )}
    />
  );
}
