import { ORIGIN_FALLBACK_REASON, SEARCH_ORIGIN } from '@podmoga/domain';
import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

const { PERMISSION_DENIED, FAR_FROM_CITY } = ORIGIN_FALLBACK_REASON;

function getCause({ origin, settings }) {
  if (origin.fallbackReason === PERMISSION_DENIED) return 'denied';
  if (origin.fallbackReason === FAR_FROM_CITY) return 'farFromCity';
  return settings.originKind === SEARCH_ORIGIN.HOME ? 'noHome' : 'noFix';
}

/**
 * Says why distances are measured from the city centre. Renders nothing when they are not.
 * @param {{search: import('../hooks/useSearch.js').Search, onChooseOrigin: () => void,
 *   style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function OriginBanner({ search, onChooseOrigin, style }) {
  const { t } = useTranslation('search');
  if (search.origin.fallbackReason === null) return null;
  const cause = getCause(search);
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      message={t(`originBanner.${cause}`)}
      action={
        cause === 'denied'
          ? { label: t('originBanner.enable'), onPress: search.device.requestAccess }
          : { label: t('originBanner.choose'), onPress: onChooseOrigin }
      }
      style={style}
    />
  );
}
