import { Banner, Button, ProgressBar, Text } from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage } from '@podmoga/mobile/core/errors/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useTranslation } from 'react-i18next';

/**
 * The submit button, with the upload's progress or the cause of its failure.
 * @param {{submission: object, photoCount: number, onSubmit: () => unknown}} props `submission` is
 *   the result of `useSubmitVerification`.
 * @returns {import('react').ReactNode}
 */
export function SubmissionFooter({ submission, photoCount, onSubmit }) {
  const { t } = useTranslation('verification');
  const isOnline = useIsOnline();
  const { isPending, isSuccess, error, uploadedCount } = submission;
  const progressLabel =
    uploadedCount < photoCount
      ? t('form.uploading', { number: uploadedCount + 1, total: photoCount })
      : t('form.submitting');

  return (
    <>
      {isPending && (
        <>
          <Text variant="secondary" tone="secondary" aria-live="polite">
            {progressLabel}
          </Text>
          <ProgressBar value={(uploadedCount + 1) / (photoCount + 2)} label={progressLabel} />
        </>
      )}
      {error && <Banner tone="error" message={getErrorMessage(t, error)} />}
      <Button
        label={t(error ? 'form.retry' : 'form.submit')}
        loading={isPending || isSuccess}
        disabled={!isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
