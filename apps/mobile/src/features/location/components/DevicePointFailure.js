import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { Banner } from '@podmoga/mobile/core/components/index.js';
import { useTranslation } from 'react-i18next';

/**
 * Says why the device's position is unknown. Renders nothing without a failure.
 * @param {{failure: 'denied' | 'noFix' | null}} props From `useDevicePoint`.
 * @returns {import('react').ReactNode}
 */
export function DevicePointFailure({ failure }) {
  const { t } = useTranslation('location');
  const { system } = useAdapters();
  if (failure === null) return null;
  if (failure === 'noFix') return <Banner tone="warning" message={t('device.noFix')} />;
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      message={t('device.denied')}
      action={{ label: t('ui:openSettings'), onPress: system.openSettings }}
    />
  );
}
