import { createResultComparator, LISTING_TYPE, SEARCH_SORT } from '../index.js';

const buildResult = (id, distanceKm, fields) => ({
  distanceKm,
  listing: { id, lat: 55, lng: 37, ratingAvg: 0, ratingCount: 0, updatedAt: 0, ...fields },
});

const results = [
  buildResult('addressOnly', null, { updatedAt: 9, ratingAvg: 5, ratingCount: 99 }),
  buildResult('newest', 2, { updatedAt: 3 }),
  buildResult('oneReview', 1, { updatedAt: 2, ratingAvg: 5, ratingCount: 1 }),
  buildResult('manyReviews', 1, { updatedAt: 1, ratingAvg: 5, ratingCount: 20 }),
  buildResult('nearest', 0.1, { ratingAvg: 4, ratingCount: 50 }),
];

it.each([
  [SEARCH_SORT.DISTANCE, ['nearest', 'manyReviews', 'oneReview', 'newest', 'addressOnly']],
  [SEARCH_SORT.FRESHNESS, ['newest', 'oneReview', 'manyReviews', 'nearest', 'addressOnly']],
  [SEARCH_SORT.RATING, ['manyReviews', 'oneReview', 'nearest', 'newest', 'addressOnly']],
])('orders by %s', (sort, expectedIds) => {
  const compareResults = createResultComparator({ listingType: LISTING_TYPE.WORKER, sort });

  expect([...results].sort(compareResults).map(({ listing }) => listing.id)).toEqual(expectedIds);
});
