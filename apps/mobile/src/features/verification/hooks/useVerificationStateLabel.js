import { useTranslation } from 'react-i18next';

import { useMyVerification } from './useMyVerification.js';

/**
 * @returns {string | undefined} The state of the active role's check; `undefined` until loaded.
 */
export function useVerificationStateLabel() {
  const { t } = useTranslation('verification');
  const { data } = useMyVerification();
  return data && t(`status.${data.state}.title`);
}
