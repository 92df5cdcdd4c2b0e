import { REPORT_STATUS } from '@podmoga/domain';
import {
  Button,
  Card,
  Column,
  QueryBoundary,
  SkeletonList,
  Text,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { getPublicUserName, usePublicUser } from '@podmoga/mobile/core/session/index.js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { SnapshotCard } from './SnapshotCard.js';

/** An owner can edit between reports, so each version of the content gets its own group. */
function groupBySnapshot(reports) {
  const hashes = [...new Set(reports.map(({ snapshotHash }) => snapshotHash))];
  return hashes.map((hash) => reports.filter(({ snapshotHash }) => snapshotHash === hash));
}

function ReportRow({ report: { reporterId, reason, comment, status, createdAt } }) {
  const { t } = useTranslation('moderation');
  const { formatRelativeTime } = useFormat();
  const details = [
    getPublicUserName(t, usePublicUser(reporterId)),
    formatRelativeTime(createdAt),
    status === REPORT_STATUS.RESOLVED && t('case.reportResolved'),
  ];
  return (
    <Column gap="none">
      <Text variant="label">{t(`reason.${reason}`)}</Text>
      {comment ? <Text selectable>{comment}</Text> : null}
      <Text variant="secondary" tone="secondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

/**
 * Each reported version of the content, newest first, with the reports on it.
 * @param {{query: import('@tanstack/react-query').UseInfiniteQueryResult}} props The result of
 *   `useCaseReports`.
 * @returns {import('react').ReactNode}
 */
export function CaseReports({ query }) {
  const { t } = useTranslation('moderation');
  return (
    <QueryBoundary compact query={query} skeleton={<SkeletonList count={2} />}>
      {(reports) => (
        <>
          {groupBySnapshot(reports).map((group, index) => (
            <Fragment key={group[0].snapshotHash}>
              <SnapshotCard
                snapshot={group[0].snapshot}
                caption={t(index === 0 ? 'case.snapshot' : 'case.earlierSnapshot')}
              />
              <Card title={t('case.reportCount', { count: group.length })}>
                {group.map((report) => (
                  <ReportRow key={report.id} report={report} />
                ))}
              </Card>
            </Fragment>
          ))}
          {query.hasNextPage && (
            <Button variant="text" label={t('case.loadMore')} onPress={query.fetchNextPage} />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
