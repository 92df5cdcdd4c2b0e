import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useFormat } from '@podmoga/mobile/core/format/index.js';
import { useIsOnline } from '@podmoga/mobile/core/network/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Gives the age of results that cannot be refreshed. Renders nothing for current results.
 * @param {{searchResults: import('../hooks/useSearchResults.js').SearchResults,
 *   style?: object}} props
 * @returns {import('react').ReactNode}
 */
export function OutdatedBanner({ searchResults: { outdatedSinceMs, query }, style }) {
  const { t } = useTranslation('search');
  const { formatRelativeTime } = useFormat();
  const isOnline = useIsOnline();
  if (outdatedSinceMs === null) return null;
  const age = formatRelativeTime(outdatedSinceMs);
  return (
    <Banner
      icon="time-outline"
      message={t(isOnline ? 'outdated.failed' : 'outdated.offline', { age })}
      action={isOnline ? { label: t('ui:retry'), onPress: query.refetch } : undefined}
      style={style}
    />
  );
}
