import { LISTING_TYPE } from '@podmoga/domain';
import { useRespondedVacancyIds } from '@podmoga/mobile/features/responses/hooks/useRespondedVacancyIds.js';
import { useCallback } from 'react';

import { ResultCard } from '../components/ResultCard.js';
import { useOpenListing } from './useOpenListing.js';

/** @typedef {import('@podmoga/domain').SearchResult} SearchResult */

/**
 * Reads the "responded" marks of `results` in batches, and renders cards that open the listing.
 * @param {string} listingType
 * @param {SearchResult[]} results
 * @param {() => void} [onBeforeOpen] Must be stable between renders.
 * @returns {(result: SearchResult) => import('react').ReactElement}
 */
export function useResultRenderer(listingType, results, onBeforeOpen) {
  const openListing = useOpenListing(listingType);
  const isVacancy = listingType === LISTING_TYPE.VACANCY;
  const respondedIds = useRespondedVacancyIds(
    isVacancy ? results.map(({ listing }) => listing.id) : [],
  );
  const openResult = useCallback(
    (listing) => {
      onBeforeOpen?.();
      openListing(listing);
    },
    [openListing, onBeforeOpen],
  );

  return function renderResult(result) {
    return (
      <ResultCard
        listingType={listingType}
        result={result}
        hasResponded={respondedIds.has(result.listing.id)}
        onOpen={openResult}
      />
    );
  };
}
