import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/index.js';
import { getErrorMessage } from '../errors/index.js';
import { useIsOnline } from '../network/index.js';
import { EmptyState } from './EmptyState.js';

/**
 * Says that loading failed, or that the device is offline, and offers a retry. Other props go to
 * EmptyState.
 * @param {{error?: unknown, onRetry?: () => unknown}} props
 * @returns {import('react').ReactNode}
 */
export function ErrorState({ error, onRetry, ...props }) {
  const { t } = useTranslation('ui');
  const action = onRetry && { label: t('retry'), icon: 'refresh', onPress: onRetry };
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.message')}
        {...props}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('loadError.title')}
      message={getErrorMessage(t, error)}
      action={action}
      {...props}
    />
  );
}

/**
 * Says that an item was deleted, closed or hidden. Takes the props of EmptyState.
 * @param {{title?: string, message?: string, action?: import('./EmptyState.js').Action}} props
 * @returns {import('react').ReactNode}
 */
export function UnavailableState(props) {
  const { t } = useTranslation('ui');
  return (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      {...props}
    />
  );
}

/**
 * Explains a denied permission and opens the system settings. Takes the props of EmptyState.
 * @param {{title: string, message: string, icon?: string}} props
 * @returns {import('react').ReactNode}
 */
export function PermissionState(props) {
  const { t } = useTranslation('ui');
  const { system } = useAdapters();
  return (
    <EmptyState
      icon="lock-closed-outline"
      action={{ label: t('openSettings'), icon: 'settings-outline', onPress: system.openSettings }}
      {...props}
    />
  );
}
