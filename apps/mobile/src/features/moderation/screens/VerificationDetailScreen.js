import { ERROR_CODE, REJECTION_REASON, VERIFICATION_STATUS } from '@podmoga/domain';
import {
  ActionSheet,
  Banner,
  Button,
  Row,
  Screen,
  Text,
  useDisclosure,
} from '@podmoga/mobile/core/components/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useSession } from '@podmoga/mobile/core/session/index.js';
import { DocumentPhotos } from '@podmoga/mobile/features/verification/components/DocumentPhotos.js';
import { useDocumentImages } from '@podmoga/mobile/features/verification/hooks/useDocumentImages.js';
import { useTranslation } from 'react-i18next';

import { ApplicantCard } from '../components/ApplicantCard.js';
import { ModeratedUserSection } from '../components/ModeratedUserSection.js';
import { QueueItemBoundary } from '../components/QueueItemBoundary.js';
import { SkipButton } from '../components/SkipButton.js';
import { QUEUE } from '../hooks/useQueue.js';
import { useQueueCountLabel } from '../hooks/useQueueCountLabel.js';
import { useQueueDecision } from '../hooks/useQueueDecision.js';

const { PENDING, VERIFIED, REJECTED } = VERIFICATION_STATUS;

function DecisionButtons({ decide, pendingDecision, canApprove }) {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const { open, sheetProps } = useDisclosure();
  const pendingStatus = pendingDecision?.status;
  return (
    <Row>
      <Button
        flex
        variant="dangerTonal"
        label={t('applicant.reject')}
        loading={pendingStatus === REJECTED}
        disabled={!isOnline || pendingStatus === VERIFIED}
        onPress={open}
      />
      <Button
        flex
        label={t('applicant.approve')}
        loading={pendingStatus === VERIFIED}
        disabled={!isOnline || !canApprove || pendingStatus === REJECTED}
        onPress={() => decide({ status: VERIFIED }, t('applicant.approved'))}
      />
      <ActionSheet
        title={t('applicant.rejectionReason')}
        actions={Object.values(REJECTION_REASON).map((reason) => ({
          label: t(`verification:rejection.${reason}.title`),
          onPress: () => decide({ status: REJECTED, reason }, t('applicant.rejected')),
        }))}
        {...sheetProps}
      />
    </Row>
  );
}

function getRefusalCode(verification, moderatorId) {
  if (verification.status !== PENDING) return ERROR_CODE.ALREADY_DECIDED;
  return verification.userId === moderatorId ? ERROR_CODE.OWN_CASE : null;
}

function VerificationDetail({ verification }) {
  const { t } = useTranslation('moderation');
  const refusalCode = getRefusalCode(verification, useSession().userId);
  const imageQueries = useDocumentImages(verification.docImageUrls);
  const { skipItem, ...decision } = useQueueDecision(QUEUE.VERIFICATIONS, verification);
  const countLabel = useQueueCountLabel(QUEUE.VERIFICATIONS);

  const footer = refusalCode ? (
    <Banner message={t(`errors:error.${refusalCode}`)} />
  ) : (
    <DecisionButtons {...decision} canApprove={imageQueries.every(({ data }) => data)} />
  );

  return (
    <Screen
      scroll
      title={t('applicant.title')}
      subtitle={countLabel}
      actions={<SkipButton onPress={skipItem} disabled={decision.pendingDecision !== null} />}
      footer={footer}
    >
      <ApplicantCard verification={verification} />
      <DocumentPhotos kind={verification.kind} queries={imageQueries} />
      <Text variant="secondary" tone="secondary">
        {t(`applicant.checklist.${verification.kind}`)}
      </Text>
      <ModeratedUserSection title={t('applicant.account')} userId={verification.userId} />
    </Screen>
  );
}

/**
 * One verification request: the documents beside the profile's facts, and the decision.
 * @param {{route: {params: {itemId: string}}}} props
 * @returns {import('react').ReactNode}
 */
export function VerificationDetailScreen({ route }) {
  const { t } = useTranslation('moderation');
  return (
    <QueueItemBoundary
      queue={QUEUE.VERIFICATIONS}
      itemId={route.params.itemId}
      title={t('applicant.title')}
    >
      {(verification) => <VerificationDetail verification={verification} />}
    </QueueItemBoundary>
  );
}
