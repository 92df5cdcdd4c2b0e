import { HIDDEN_REASON } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { Banner, useToast } from '@podmoga/mobile/core/components/index.js';
import { useSettings } from '@podmoga/mobile/core/settings/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Tells the owner why their content is hidden. Renders nothing for visible content.
 * @param {{hiddenReasons: string[], style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function HiddenBanner({ hiddenReasons, style }) {
  const { t } = useTranslation('moderation');
  const { system } = useAdapters();
  const { supportEmail } = useSettings();
  const toast = useToast();
  if (hiddenReasons.length === 0) return null;

  if (hiddenReasons.every((reason) => reason === HIDDEN_REASON.REPORTS)) {
    return (
      <Banner
        tone="warning"
        icon="eye-off-outline"
        title={t('hidden.reportsTitle')}
        message={t('hidden.reportsMessage')}
        style={style}
      />
    );
  }

  async function openSupportMail() {
    try {
      await system.openMail({ to: supportEmail });
    } catch {
      toast.show(t('hidden.supportAddress', { email: supportEmail }));
    }
  }

  return (
    <Banner
      tone="error"
      icon="eye-off-outline"
      title={t('hidden.moderatorTitle')}
      message={t('hidden.moderatorMessage')}
      action={{ label: t('hidden.contactSupport'), onPress: openSupportMail }}
      style={style}
    />
  );
}
