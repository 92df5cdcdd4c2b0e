import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { useSettings } from '../settings/index.js';
import { useUserStorage } from '../storage/index.js';
import { createPersistOptions } from './createPersistOptions.js';
import { createQueryClient } from './createQueryClient.js';

function RestoreGate({ children }) {
  return useIsRestoring() ? null : children;
}

/**
 * Provides one user's query client, and renders `children` once the stored cache is restored.
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactElement}
 */
export function QueryProvider({ children }) {
  const storage = useUserStorage();
  const { appVersion } = useSettings();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage, appVersion));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}
