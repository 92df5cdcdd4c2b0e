import { isPartyToCase, REPORT_DECISION, REPORT_STATUS, REPORT_TARGET_TYPE } from '@podmoga/domain';
import { Banner, Button, Row, Screen } from '@podmoga/mobile/core/components/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useTranslation } from 'react-i18next';

import { CaseReports } from '../components/CaseReports.js';
import { CaseTags } from '../components/CaseTags.js';
import { CurrentContent } from '../components/CurrentContent.js';
import { ModeratedUserSection } from '../components/ModeratedUserSection.js';
import { QueueItemBoundary } from '../components/QueueItemBoundary.js';
import { SkipButton } from '../components/SkipButton.js';
import { QUEUE, useCaseReports } from '../hooks/useQueue.js';
import { useQueueCountLabel } from '../hooks/useQueueCountLabel.js';
import { useQueueDecision } from '../hooks/useQueueDecision.js';

const { HIDE, RESTORE } = REPORT_DECISION;

/** The decisions that would change the case, each with the key of its texts. */
function listChoices({ canHide, hiddenReason, decision: currentDecision }) {
  const restoreKey = hiddenReason ? 'restore' : 'dismiss';
  const choices = canHide
    ? [
        { decision: RESTORE, textKey: restoreKey, variant: 'tonal' },
        { decision: HIDE, textKey: 'hide', variant: 'danger' },
      ]
    : [{ decision: RESTORE, textKey: 'close', variant: 'primary' }];
  return choices.filter(({ decision }) => decision !== currentDecision);
}

function DecisionButtons({ choices, decide, pendingDecision, canDecide }) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  return (
    <Row>
      {choices.map(({ decision, textKey, variant }) => (
        <Button
          key={decision}
          flex
          variant={variant}
          label={t(`decision.${textKey}.label`)}
          loading={pendingDecision === decision}
          disabled={!isOnline || !canDecide || ![null, decision].includes(pendingDecision)}
          onPress={() => decide(decision, t(`decision.${textKey}.done`))}
        />
      ))}
    </Row>
  );
}

function ReportDetail({ moderationCase }) {
  const { t } = useTranslation('moderation');
  const { userId } = useSession();
  const isOpen = moderationCase.status === REPORT_STATUS.OPEN;
  const reportsQuery = useCaseReports(moderationCase);
  const queue = isOpen ? QUEUE.REPORTS : QUEUE.DECIDED;
  const { skipItem, ...decision } = useQueueDecision(queue, moderationCase);
  const countLabel = useQueueCountLabel(QUEUE.REPORTS);
  const choices = listChoices(moderationCase);
  const isEditable = moderationCase.targetType !== REPORT_TARGET_TYPE.MESSAGE;

  const footer = isPartyToCase(moderationCase, userId) ? (
    <Banner message={t('errors:error.own_case')} />
  ) : (
    choices.length > 0 && (
      <DecisionButtons {...decision} choices={choices} canDecide={Boolean(reportsQuery.data)} />
    )
  );

  return (
    <Screen
      scroll
      title={t(`report.title.${moderationCase.targetType}`)}
      subtitle={isOpen ? countLabel : undefined}
      actions={
        isOpen && <SkipButton onPress={skipItem} disabled={decision.pendingDecision !== null} />
      }
      footer={footer}
    >
      <CaseTags moderationCase={moderationCase} />
      {isOpen && !moderationCase.canHide && <Banner message={t('case.nothingToHide')} />}
      {isEditable && <CurrentContent caseId={moderationCase.id} />}
      <CaseReports query={reportsQuery} />
      <ModeratedUserSection title={t('case.owner')} userId={moderationCase.targetOwnerId} />
    </Screen>
  );
}

/**
 * One target as it is now and as it was reported, its reports and its owner, and the decision.
 * @param {{route: {params: {itemId: string}}}} props
 * @returns {import('react').ReactNode}
 */
export function ReportDetailScreen({ route }) {
  const { t } = useTranslation('moderation');
  return (
    <QueueItemBoundary queue={QUEUE.REPORTS} itemId={route.params.itemId} title={t('case.title')}>
      {(moderationCase) => <ReportDetail moderationCase={moderationCase} />}
    </QueueItemBoundary>
  );
}
