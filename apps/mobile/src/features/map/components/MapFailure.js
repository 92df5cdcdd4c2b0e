import { EmptyState, Screen } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Replaces a map that crashed or has not loaded in time.
 * @param {{onOpenList: () => void, onRetry: () => void}} props
 * @returns {import('react').ReactNode}
 */
export function MapFailure({ onOpenList, onRetry }) {
  const { t } = useTranslation('map');
  return (
    <Screen scroll offlineBanner={false}>
      <EmptyState
        icon="map-outline"
        title={t('location:mapFailed')}
        message={t('failureHint')}
        action={{ label: t('openList'), icon: 'list', onPress: onOpenList }}
        secondaryAction={{ label: t('ui:retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
