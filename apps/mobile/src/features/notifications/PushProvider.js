/**
 * @param {{children: import('react').ReactNode}} props
 * @returns {import('react').ReactNode}
 */
export function PushProvider({ children }) {
  return children;
}
