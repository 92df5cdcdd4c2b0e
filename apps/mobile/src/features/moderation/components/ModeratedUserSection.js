import {
  Banner,
  QueryBoundary,
  Section,
  SkeletonList,
} from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

import { useModeratedUser } from '../hooks/useModeratedUsers.js';
import { ModeratedUserCard } from './ModeratedUserCard.js';

/**
 * The account behind a queue item, which can be blocked from there.
 * @param {{title: string, userId: string, hasHistoryLink?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function ModeratedUserSection({ title, userId, hasHistoryLink }) {
  const { t } = useTranslation('moderation');
  const query = useModeratedUser(userId);
  return (
    <Section title={title}>
      <QueryBoundary
        compact
        query={query}
        skeleton={<SkeletonList count={1} />}
        unavailable={<Banner tone="neutral" message={t('users.deleted')} />}
      >
        {(user) => <ModeratedUserCard user={user} hasHistoryLink={hasHistoryLink} />}
      </QueryBoundary>
    </Section>
  );
}
