import { ERROR_CODE } from '@podmoga/domain';
import { Banner } from '@podmoga/mobile/core/components/index.js';
import { getErrorMessage } from '@podmoga/mobile/core/errors/index.js';
import { useContactSupport } from '@podmoga/mobile/features/account/hooks/useContactSupport.js';
import { useTranslation } from 'react-i18next';

/**
 * Explains a failed request, and gives a blocked user the way to support.
 * @param {{error: Error | null}} props
 * @returns {import('react').ReactElement | null}
 */
export function AuthErrorBanner({ error }) {
  const { t } = useTranslation('account');
  const contactSupport = useContactSupport();
  if (!error) return null;
  const isBlocked = error.code === ERROR_CODE.ACCOUNT_BLOCKED;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(t, error)}
      action={isBlocked ? { label: t('support.action'), onPress: contactSupport } : undefined}
    />
  );
}
