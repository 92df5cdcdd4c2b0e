import { VERIFICATION_KIND } from '@podmoga/domain';
import { EmptyState, QueryBoundary, Screen } from '@podmoga/mobile/core/components/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationForm } from '../components/VerificationForm.js';
import { VerificationStatus } from '../components/VerificationStatus.js';
import { useMyVerification } from '../hooks/useMyVerification.js';

/**
 * The identity check of the active role: its form, or the status of the last submission.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function VerificationScreen({ navigation }) {
  const { t } = useTranslation('verification');
  const query = useMyVerification();
  // A new submission has another `submittedAt`, which closes the form.
  const [replacedSubmittedAt, setReplacedSubmittedAt] = useState(null);

  if (!query.data) {
    return (
      <Screen title={t('title')}>
        <QueryBoundary query={query} />
      </Screen>
    );
  }

  const { kind, verification, identity } = query.data;
  if (verification && verification.submittedAt !== replacedSubmittedAt) {
    const openForm = () => setReplacedSubmittedAt(verification.submittedAt);
    return <VerificationStatus {...query.data} onResubmit={openForm} />;
  }
  if (kind === VERIFICATION_KIND.WORKER_PASSPORT && !identity.birthYear) {
    const openEditor = () => navigation.navigate('ProfileEditor');
    return (
      <Screen scroll title={t('title')}>
        <EmptyState
          icon="id-card-outline"
          title={t('profileRequired.title')}
          message={t('profileRequired.message')}
          action={{ label: t('profileRequired.action'), onPress: openEditor }}
        />
      </Screen>
    );
  }
  return <VerificationForm key={kind} {...query.data} />;
}
