export { useCloseScreen } from './useCloseScreen.js';

export { useIsInForeground } from './useIsInForeground.js';
export { useLatch } from './useLatch.js';
