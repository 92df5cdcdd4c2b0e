import { use } from 'react';

import { useIsOnline } from '../network/index.js';
import { ErrorState, UnavailableState } from './FailureStates.js';
import { ScrollContainer, ScrollToViewContext } from './ScrollContainer.js';
import { SkeletonList, SkeletonPage } from './Skeleton.js';

/**
 * The skeleton, offline or error state of a query that has no data yet.
 * @param {{query: import('@tanstack/react-query').UseQueryResult,
 *   skeleton?: import('react').ReactNode, compact?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function QueryPlaceholder({ query, skeleton = <SkeletonList />, compact }) {
  const isOnline = useIsOnline();
  if (query.isError || !isOnline) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} compact={compact} />;
  }
  return skeleton;
}

/**
 * Renders `children(data)` once a query has data, stale data included, and its other states until
 * then. Data that is `null` means that the item is no longer available.
 * @param {{query: import('@tanstack/react-query').UseQueryResult,
 *   children: (data: any) => import('react').ReactNode, skeleton?: import('react').ReactNode,
 *   unavailable?: import('react').ReactNode, compact?: boolean}} props
 * @returns {import('react').ReactNode}
 */
export function QueryBoundary({
  query,
  children,
  skeleton = <SkeletonPage />,
  unavailable,
  compact,
}) {
  const isInScrollContainer = use(ScrollToViewContext) !== null;
  if (query.data !== undefined && query.data !== null) {
    return children(query.data);
  }
  const state =
    query.data === null ? (
      (unavailable ?? <UnavailableState compact={compact} />)
    ) : (
      <QueryPlaceholder query={query} skeleton={skeleton} compact={compact} />
    );
  return isInScrollContainer || compact ? state : <ScrollContainer>{state}</ScrollContainer>;
}
