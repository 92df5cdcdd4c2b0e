import { Banner, QueryBoundary, Skeleton } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

import { useCurrentContent } from '../hooks/useQueue.js';
import { SnapshotCard } from './SnapshotCard.js';

/**
 * Whether the target of a case has changed since its latest report and, if so, its current version.
 * @param {{caseId: string}} props
 * @returns {import('react').ReactNode}
 */
export function CurrentContent({ caseId }) {
  const { t } = useTranslation('moderation');
  return (
    <QueryBoundary
      compact
      query={useCurrentContent(caseId)}
      skeleton={<Skeleton height={44} />}
      unavailable={<Banner tone="neutral" icon="trash-outline" message={t('current.deleted')} />}
    >
      {({ snapshot, isChanged }) =>
        isChanged ? (
          <>
            <Banner icon="create-outline" message={t('current.changed')} />
            <SnapshotCard snapshot={snapshot} caption={t('current.caption')} />
          </>
        ) : (
          <Banner tone="neutral" message={t('current.unchanged')} />
        )
      }
    </QueryBoundary>
  );
}
