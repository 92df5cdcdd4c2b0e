export { createQueryClient } from './createQueryClient.js';
export { QueryProvider } from './QueryProvider.js';
export { useDeviceEvents } from './useDeviceEvents.js';
export { useLiveQuery } from './useLiveQuery.js';
