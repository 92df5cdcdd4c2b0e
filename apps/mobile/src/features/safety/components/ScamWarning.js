import { detectScamSignals } from '@podmoga/domain';
import { Banner, useIsLargeFont } from '@podmoga/mobile/core/components/index.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * A quiet warning about a received text. Renders nothing for ordinary text.
 * @param {{text: string, onReport: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function ScamWarning({ text, onReport }) {
  const { t } = useTranslation('safety');
  const isLargeFont = useIsLargeFont();
  const signals = useMemo(() => detectScamSignals(text), [text]);
  if (signals.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="shield-outline"
      message={signals.map((signal) => t(`warning.${signal}`)).join(' ')}
      action={{ label: t('common:action.report'), onPress: onReport }}
      style={{ width: isLargeFont ? '100%' : '90%' }}
    />
  );
}
