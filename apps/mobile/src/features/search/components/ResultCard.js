import { LISTING_TYPE } from '@podmoga/domain';
import { WorkerCard } from '@podmoga/mobile/features/profile/components/WorkerCard.js';
import { VacancyCard } from '@podmoga/mobile/features/vacancies/components/VacancyCard.js';
import { memo } from 'react';

/**
 * The card of a worker or a vacancy. It is memoized, because a list renders again for each page.
 * @type {import('react').FC<{listingType: string, result: import('@podmoga/domain').SearchResult,
 *   hasResponded: boolean, onOpen: (listing: import('@podmoga/domain').Listing) => void}>}
 */
export const ResultCard = memo(function ResultCard({ listingType, result, hasResponded, onOpen }) {
  const { listing, distanceKm } = result;
  const cardProps = { distanceKm, onPress: () => onOpen(listing) };
  return listingType === LISTING_TYPE.WORKER ? (
    <WorkerCard worker={listing} {...cardProps} />
  ) : (
    <VacancyCard vacancy={listing} hasResponded={hasResponded} {...cardProps} />
  );
});
