import { Button } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';
import { useRemainingSeconds } from '../hooks/useRemainingSeconds.js';

/**
 * Counts down to `resendAt`, then offers a new code.
 * @param {{resendAt: number, loading: boolean, onPress: () => void}} props
 * @returns {import('react').ReactElement}
 */
export function ResendButton({ resendAt, loading, onPress }) {
  const { t } = useTranslation('auth');
  const seconds = useRemainingSeconds(resendAt);
  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      disabled={seconds > 0}
      loading={loading}
      onPress={onPress}
    />
  );
}
