/**
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function ChatQueueProvider({ children }) {
  return children;
}
