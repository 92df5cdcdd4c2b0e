import { VERIFICATION_STATE } from '@podmoga/domain';
import {
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
} from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDocumentImages } from '../hooks/useDocumentImages.js';
import { DocumentPhotos } from './DocumentPhotos.js';

const { PENDING, VERIFIED, REJECTED, OUTDATED } = VERIFICATION_STATE;

const APPEARANCE_BY_STATE = {
  [PENDING]: { icon: 'time-outline', tone: 'info' },
  [VERIFIED]: { icon: 'shield-checkmark', tone: 'success' },
  [REJECTED]: { icon: 'close-circle-outline', tone: 'error' },
  [OUTDATED]: { icon: 'refresh', tone: 'warning' },
};

/**
 * The outcome of the user's last submission, and what it contained.
 * @param {import('../hooks/useMyVerification.js').MyVerification & {onResubmit: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function VerificationStatus({ kind, state, verification, onResubmit }) {
  const { t } = useTranslation('verification');
  const { formatDate } = useFormat();
  const { displayName, birthYear, passportMasked, reason, submittedAt } = verification;
  // The photos help to understand a rejection; otherwise they are not worth a download.
  const imageQueries = useDocumentImages(state === REJECTED ? verification.docImageUrls : []);
  const canResubmit = state === REJECTED || state === OUTDATED;

  return (
    <Screen
      scroll
      title={t('title')}
      footer={canResubmit && <Button label={t('status.resubmit')} onPress={onResubmit} />}
    >
      <EmptyState
        {...APPEARANCE_BY_STATE[state]}
        compact={state === REJECTED}
        title={t(`status.${state}.title`)}
        message={t(`status.${state}.message`)}
        style={styles.summary}
      />
      {reason ? (
        <Banner
          tone="error"
          title={t(`rejection.${reason}.title`)}
          message={t(`rejection.${reason}.advice`)}
        />
      ) : null}
      {imageQueries.length > 0 && <DocumentPhotos kind={kind} queries={imageQueries} />}
      <ListGroup>
        <ListRow title={t('field.name')} value={displayName} />
        {birthYear && <ListRow title={t('field.birthYear')} value={String(birthYear)} />}
        {passportMasked && <ListRow title={t('field.number')} value={`•••• ${passportMasked}`} />}
        <ListRow title={t('field.submittedAt')} value={formatDate(submittedAt)} />
      </ListGroup>
      <Banner tone="neutral" icon="lock-closed-outline" message={t('privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 0, gap: 12, paddingVertical: 0 },
});
