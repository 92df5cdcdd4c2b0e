import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDeviceId } from './useDeviceId.js';

const QUERY_KEY = ['pushPermission'];

/**
 * The system's notification permission, read again on return from system settings.
 * @returns {{permission: {granted: boolean, canAskAgain: boolean} | undefined, requestPermission: () => Promise<void>}}
 */
export function usePushPermission() {
  const { t } = useTranslation('notifications');
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();
  const { getOrCreateDeviceId } = useDeviceId();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission() {
    const result = await pushGateway.requestPermission({
      channelId: await getOrCreateDeviceId(),
      channelName: t('channelName'),
    });
    queryClient.setQueryData(QUERY_KEY, result);
  }

  return { permission, requestPermission };
}
