import { useDeviceToken } from './hooks/useDeviceToken.js';
import { useIncomingPushes } from './hooks/useIncomingPushes.js';

/**
 * Connects the signed-in account to pushes. Mount it inside `NavigationContainer`, around the stack.
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function PushProvider({ children }) {
  useDeviceToken();
  useIncomingPushes();
  return children;
}
