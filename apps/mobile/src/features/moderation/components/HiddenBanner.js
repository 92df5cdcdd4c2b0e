import { HIDDEN_REASON } from '@podmoga/domain';
import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useContactSupport } from '@podmoga/mobile/features/account/hooks/useContactSupport.js';
import { useTranslation } from 'react-i18next';

/**
 * Tells the owner why their content is hidden. Renders nothing for visible content.
 * @param {{hiddenReasons: string[], style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function HiddenBanner({ hiddenReasons, style }) {
  const { t } = useTranslation('moderation');
  const contactSupport = useContactSupport();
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

  return (
    <Banner
      tone="error"
      icon="eye-off-outline"
      title={t('hidden.moderatorTitle')}
      message={t('hidden.moderatorMessage')}
      action={{ label: t('hidden.contactSupport'), onPress: contactSupport }}
      style={style}
    />
  );
}
