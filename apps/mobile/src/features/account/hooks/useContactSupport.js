import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useToast } from '@podmoga/mobile/core/components/index.js';
import { useSettings } from '@podmoga/mobile/core/settings/index.js';
import { useTranslation } from 'react-i18next';

/**
 * @returns {() => Promise<void>} Opens a mail to support, or shows the address without a mail app.
 */
export function useContactSupport() {
  const { t } = useTranslation('account');
  const { system } = useAdapters();
  const { supportEmail, appVersion } = useSettings();
  const toast = useToast();
  return async function contactSupport() {
    try {
      await system.openMail({ to: supportEmail, subject: t('support.subject', { appVersion }) });
    } catch {
      toast.showError(t('support.noMailApp', { supportEmail }));
    }
  };
}
