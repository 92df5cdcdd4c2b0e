export { useCloseScreen } from './useCloseScreen.js';
export { useCurrentTime } from './useCurrentTime.js';
export { useIsInForeground } from './useIsInForeground.js';
export { useLatch } from './useLatch.js';
