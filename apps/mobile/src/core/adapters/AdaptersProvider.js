import { createContext, useContext } from 'react';

const AdaptersContext = createContext(null);

/**
 * Makes the entry point's device adapters available to `useAdapters`.
 * @param {object} props
 * @param {import('./types.js').Adapters} props.adapters
 * @param {import('react').ReactNode} props.children
 * @returns {import('react').ReactElement}
 */
export function AdaptersProvider({ adapters, children }) {
  return <AdaptersContext.Provider value={adapters}>{children}</AdaptersContext.Provider>;
}

/**
 * Returns the device adapters. The object and its members keep their identity across renders.
 * @returns {import('./types.js').Adapters}
 */
export function useAdapters() {
  const adapters = useContext(AdaptersContext);
  if (!adapters) {
    throw new Error('useAdapters must be called inside AdaptersProvider');
  }
  return adapters;
}
