import { EmptyState, PagedList, Screen } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

import { AuditEntryCard } from '../components/AuditEntryCard.js';
import { ModeratedUserSection } from '../components/ModeratedUserSection.js';
import { useAuditLog } from '../hooks/useAuditLog.js';

/**
 * Moderators' actions, newest first: all of them, or those on the account `userId`. An entry opens
 * its case or, without one, its account's history.
 * @param {{navigation: object, route: {params?: {userId: string}}}} props
 * @returns {import('react').ReactNode}
 */
export function AuditLogScreen({ navigation, route }) {
  const { t } = useTranslation('moderation');
  const userId = route.params?.userId ?? null;
  const query = useAuditLog(userId);
  const listKey = userId ? 'account' : 'all';

  function getOpenHandler({ caseId, targetUserId }) {
    if (caseId) return () => navigation.push('ReportDetail', { itemId: caseId });
    return userId ? undefined : () => navigation.push('AuditLog', { userId: targetUserId });
  }

  return (
    <Screen title={t(`audit.${listKey}.title`)}>
      <PagedList
        query={query}
        items={query.data}
        header={
          userId && (
            <ModeratedUserSection
              title={t('applicant.account')}
              userId={userId}
              hasHistoryLink={false}
            />
          )
        }
        renderItem={({ item }) => (
          <AuditEntryCard entry={item} showsTarget={!userId} onPress={getOpenHandler(item)} />
        )}
        empty={
          <EmptyState
            compact={Boolean(userId)}
            icon="time-outline"
            title={t('audit.emptyTitle')}
            message={t(`audit.${listKey}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
