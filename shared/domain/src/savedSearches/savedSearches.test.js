import { searchByBruteForce } from '@podmoga/test/support/search/bruteForce.js';
import { createRandom } from '@podmoga/test/support/search/random.js';
import { pickCriteria } from '@podmoga/test/support/search/seededCriteria.js';
import { buildSeededListing } from '@podmoga/test/support/search/seededListings.js';
import { pickPointInCircle } from '@podmoga/test/support/search/seededPoints.js';
import {
  buildSearchCriteria,
  CATEGORY,
  getCity,
  getCityCenter,
  getListingLookupKeys,
  getSavedSearchFingerprint,
  getSavedSearchLookupKeys,
  LISTING_TYPE,
} from '../index.js';

const buildCriteria = (fields) =>
  buildSearchCriteria({ listingType: LISTING_TYPE.WORKER, cityId: 'moscow', ...fields });

function sharesKey(criteria, listingType, listing) {
  const keys = getSavedSearchLookupKeys(criteria);
  return getListingLookupKeys(listingType, listing).some((key) => keys.includes(key));
}

describe('lookup keys', () => {
  const buildWorker = (fields) => buildSeededListing(createRandom(1), LISTING_TYPE.WORKER, fields);

  it.each([
    [LISTING_TYPE.WORKER, 'moscow'],
    [LISTING_TYPE.VACANCY, 'murmansk'],
  ])('link every matching %s in %s to the saved search', (listingType, cityId) => {
    const random = createRandom(3);
    const pickPoint = () => pickPointInCircle(random, getCityCenter(getCity(cityId)), 20);
    const listings = Array.from({ length: 150 }, () =>
      buildSeededListing(random, listingType, {
        cityId,
        point: random.chance(0.9) ? pickPoint() : null,
      }),
    );

    const isLinkedByMatch = Array.from({ length: 60 }, () =>
      pickCriteria(random, { listingType, cityId, origin: pickPoint() }),
    ).flatMap((criteria) =>
      searchByBruteForce(listings, criteria).map(({ listing }) =>
        sharesKey(criteria, listingType, listing),
      ),
    );

    expect(new Set(isLinkedByMatch)).toEqual(new Set([true]));
  });

  it.each([
    ['category', { category: CATEGORY.COOK }],
    ['listing type', { listingType: LISTING_TYPE.VACANCY }],
    ['district', { origin: { lat: 55.9, lng: 37.6 } }],
    ['city', { cityId: 'almaty', radiusKm: null }],
  ])('do not link a saved search of another %s', (_name, fields) => {
    const worker = buildWorker({ point: buildCriteria().origin, categories: [CATEGORY.NANNY] });

    expect(sharesKey(buildCriteria(fields), LISTING_TYPE.WORKER, worker)).toBe(false);
  });

  it('fit one query for a worker in every category', () => {
    const worker = buildWorker({
      point: buildCriteria().origin,
      categories: Object.values(CATEGORY),
    });

    expect(getListingLookupKeys(LISTING_TYPE.WORKER, worker).length).toBeLessThanOrEqual(30);
  });
});

describe('getSavedSearchFingerprint', () => {
  const getFingerprint = (fields) => getSavedSearchFingerprint(buildCriteria(fields));
  const origin = { lat: 55.8, lng: 37.5 };

  it.each([
    [{ sort: 'rating' }, { sort: 'distance' }],
    [{ skills: ['Глажка', 'уколы'] }, { skills: ['Уколы', 'глажка'] }],
    [{ radiusKm: null, origin }, { radiusKm: null }],
  ])('is equal for %j and %j', (first, second) => {
    expect(getFingerprint(first)).toBe(getFingerprint(second));
  });

  it.each([{ origin }, { radiusKm: 10 }, { verifiedOnly: true }])('changes with %j', (fields) => {
    expect(getFingerprint(fields)).not.toBe(getFingerprint());
  });
});
