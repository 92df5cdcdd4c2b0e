import { LISTING_TYPE } from '@podmoga/domain';
import { Text } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useTranslation } from 'react-i18next';

import { usePayGuide } from '../hooks/usePayGuide.js';

/**
 * The usual range of pay, as a line under an amount field. Nothing until a guide has loaded.
 * @param {Partial<import('@podmoga/domain').PayGuideKey>} props
 * @returns {import('react').ReactNode}
 */
export function PayGuideHint({ listingType, category, cityId, unit }) {
  const { t } = useTranslation('payGuides');
  const { formatNumber, formatPay } = useFormat();
  const guide = usePayGuide({ listingType, category, cityId, unit });
  if (!guide) return null;

  const { lowAmount, highAmount, currency } = guide;
  const highPay = formatPay(highAmount, currency, unit);
  const range = lowAmount === highAmount ? highPay : `${formatNumber(lowAmount)}–${highPay}`;
  return (
    <Text variant="secondary" tone="secondary">
      {listingType === LISTING_TYPE.WORKER
        ? t('workersAsk', { workers: t(`workers.${category}`), range })
        : t('familiesOffer', { range })}
    </Text>
  );
}
