import { SEEDED_VIEWER } from '@podmoga/test/support/search/bruteForce.js';
import { createMemoryReader } from '@podmoga/test/support/search/memoryReader.js';
import { createRandom } from '@podmoga/test/support/search/random.js';
import { buildSeededListing } from '@podmoga/test/support/search/seededListings.js';
import { movePoint } from '@podmoga/test/support/search/seededPoints.js';
import {
  buildSearchCriteria,
  findSearchSuggestion,
  LISTING_TYPE,
  SEARCH_FILTER,
  SEARCH_READ_BUDGET,
} from '../../index.js';

const criteria = buildSearchCriteria({
  listingType: LISTING_TYPE.WORKER,
  cityId: 'moscow',
  radiusKm: 1,
  category: 'nanny',
  hasLicence: true,
});

async function suggestAmong(workerFields) {
  const random = createRandom(1);
  const workers = workerFields.map(({ distanceKm, ...fields }) =>
    buildSeededListing(random, LISTING_TYPE.WORKER, {
      point: distanceKm === null ? null : movePoint(criteria.origin, distanceKm, 0),
      published: true,
      hidden: false,
      categories: ['nanny'],
      hasLicence: true,
      ...fields,
    }),
  );
  const { readListings, queries } = createMemoryReader(workers);
  const suggestion = await findSearchSuggestion(readListings, { criteria, viewer: SEEDED_VIEWER });
  return { suggestion, readCount: queries.reduce((total, query) => total + query.readCount, 0) };
}

it('suggests the smallest radius that has matches, with their exact number', async () => {
  const { suggestion } = await suggestAmong([4, 4.5, 8].map((distanceKm) => ({ distanceKm })));

  expect(suggestion).toEqual({
    criteria: { ...criteria, radiusKm: 5 },
    filter: null,
    totalCount: 2,
  });
});

it('gives no number when the wider radius has more than a page of matches', async () => {
  const { suggestion } = await suggestAmong(Array(100).fill({ distanceKm: 2 }));

  expect(suggestion).toMatchObject({ criteria: { radiusKm: 3 }, totalCount: null });
});

it('suggests the whole city when the only match has no pin', async () => {
  const { suggestion } = await suggestAmong([{ distanceKm: null }]);

  expect(suggestion).toMatchObject({ criteria: { radiusKm: null }, totalCount: 1 });
});

it('suggests dropping a filter other than the category when no radius helps', async () => {
  const { suggestion } = await suggestAmong([
    { distanceKm: 0.5, hasLicence: false },
    { distanceKm: 0.5, categories: ['cook'] },
  ]);

  expect(suggestion).toEqual({
    criteria: { ...criteria, hasLicence: false },
    filter: SEARCH_FILTER.HAS_LICENCE,
    totalCount: 1,
  });
});

it('suggests nothing, within the read budget, when no single change helps', async () => {
  const { suggestion, readCount } = await suggestAmong([
    ...Array(1500).fill({ distanceKm: 0.5, hasLicence: false, categories: ['cook'] }),
    ...Array(1500).fill({ distanceKm: 7, hasLicence: false }),
  ]);

  expect(suggestion).toBeNull();
  expect(readCount).toBeLessThanOrEqual(SEARCH_READ_BUDGET);
});
