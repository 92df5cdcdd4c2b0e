import { VERIFICATION_KIND } from '@podmoga/domain';
import { EmptyState, QueryBoundary, Screen } from '@podmoga/mobile/core/components/index.js';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationForm } from '../components/VerificationForm.js';
import { VerificationStatus } from '../components/VerificationStatus.js';
import { useConfirmLeave } from '../hooks/useConfirmLeave.js';
import { useMyVerification } from '../hooks/useMyVerification.js';
import { useVerificationDraft } from '../hooks/useVerificationDraft.js';

/** No picture of a document outlives its submission or this screen. */
function useDiscardDraft(isSubmitted) {
  const discardDraft = useEffectEvent(useVerificationDraft().discardDraft);
  useEffect(() => {
    if (isSubmitted) discardDraft();
  }, [isSubmitted]);
  useEffect(() => () => discardDraft(), []);
}

function LoadingScreen({ query, hasPictures }) {
  const { t } = useTranslation('verification');
  useConfirmLeave(hasPictures);
  return <Screen title={t('title')}>{query.data ? null : <QueryBoundary query={query} />}</Screen>;
}

/**
 * The identity check of the active role: its form, or the status of the last submission.
 * @param {{navigation: object}} props
 * @returns {import('react').ReactNode}
 */
export function VerificationScreen({ navigation }) {
  const { t } = useTranslation('verification');
  const query = useMyVerification();
  const { draft, isDraftLoaded, updateDraft } = useVerificationDraft();
  const verification = query.data?.verification;
  // A new submission has another `submittedAt`, which closes the form.
  const showsStatus =
    Boolean(verification) && verification.submittedAt !== draft?.replacedSubmittedAt;
  useDiscardDraft(showsStatus && isDraftLoaded);

  if (!query.data || !isDraftLoaded) {
    return <LoadingScreen query={query} hasPictures={draft?.pictureUris.length > 0} />;
  }

  const { kind, identity } = query.data;
  if (showsStatus) {
    const openForm = () => updateDraft({ replacedSubmittedAt: verification.submittedAt });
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
