export { createQueryClient } from './createQueryClient.js';
export { QueryProvider } from './QueryProvider.js';
export { useDeviceEvents } from './useDeviceEvents.js';
export { useLiveList } from './useLiveList.js';
export { useLiveQuery } from './useLiveQuery.js';
export { usePagedQuery } from './usePagedQuery.js';
