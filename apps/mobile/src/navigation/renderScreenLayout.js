import { ErrorBoundary } from '../core/components/index.js';

/**
 * A navigator's `screenLayout`. It confines a render error to its screen, so that the back button
 * and the other tabs keep working.
 * @param {{children: import('react').ReactElement}} props
 * @returns {import('react').ReactElement}
 */
export function renderScreenLayout({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
