import { Button } from '@podmoga/mobile/core/components/index.js';
import { isRetryableError } from '@podmoga/mobile/core/errors/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Submits a contact form. It becomes a retry when the server was unreachable.
 * @param {{request: import('@tanstack/react-query').UseMutationResult, onPress: () => void}} props
 * @returns {import('react').ReactElement}
 */
export function RequestCodeButton({ request, onPress }) {
  const { t } = useTranslation('auth');
  return (
    <Button
      label={isRetryableError(request.error) ? t('common:action.retry') : t('requestCode')}
      loading={request.isPending}
      disabled={!useIsOnline()}
      onPress={onPress}
    />
  );
}
