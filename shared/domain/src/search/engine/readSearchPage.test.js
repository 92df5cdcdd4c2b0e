import {
  getResultIds,
  readAllPages,
  searchByBruteForce,
  SEEDED_VIEWER,
} from '@podmoga/test/support/search/bruteForce.js';
import { createMemoryReader } from '@podmoga/test/support/search/memoryReader.js';
import { createRandom } from '@podmoga/test/support/search/random.js';
import { pickCriteria } from '@podmoga/test/support/search/seededCriteria.js';
import { buildSeededListing, SEEDED_NOW_MS } from '@podmoga/test/support/search/seededListings.js';
import {
  createCityLayout,
  movePoint,
  pickPointInCircle,
} from '@podmoga/test/support/search/seededPoints.js';
import {
  buildGeoFields,
  buildSearchCriteria,
  getCity,
  getCityCenter,
  LISTING_TYPE,
  readSearchPage,
  SEARCH_READ_BUDGET,
  SEARCH_SORT,
} from '../../index.js';

const MOSCOW = getCityCenter(getCity('moscow'));
const MURMANSK = getCityCenter(getCity('murmansk'));
/** Four 1-character geohash cells meet here, exactly on a point that a pin can have. */
const TOP_LEVEL_CORNER = { lat: 45, lng: 45 };
/** Four 3-character cells meet here, north of Moscow. */
const PREFIX_CORNER = { lat: 56.25, lng: 37.969 };
const VISIBLE = { published: true, hidden: false };

const repeat = (count, build) => Array.from({ length: count }, build);
const countReads = (queries) => queries.reduce((total, { readCount }) => total + readCount, 0);

function scatterAround(center, cityId) {
  return (random) => ({
    cityId,
    fields: repeat(400, () => ({
      point: pickPointInCircle(random, center, random.pick([0.3, 2, 30])),
    })),
    pickOrigin: () => pickPointInCircle(random, center, random.pick([0, 0.5, 10])),
  });
}

/** Each layout gives the fields of its listings, and the origins to search from. */
const LAYOUTS = {
  'a clustered city with neighbouring towns': (random) => {
    const { pickHome, pickOrigin } = createCityLayout(random, 'moscow');
    const pickCityId = () => random.pickSkewed(['moscow', 'khimki']);
    return { fields: repeat(800, () => ({ point: pickHome(), cityId: pickCityId() })), pickOrigin };
  },
  'a corner of top-level geohash cells': scatterAround(TOP_LEVEL_CORNER, 'moscow'),
  'a corner of geohash prefix cells': scatterAround(PREFIX_CORNER, 'moscow'),
  "Murmansk's latitude": scatterAround(MURMANSK, 'murmansk'),
  '500 listings at one point': (random) => ({
    fields: [
      ...repeat(500, () => ({ point: MOSCOW })),
      ...repeat(100, () => ({ point: pickPointInCircle(random, MOSCOW, 3) })),
    ],
    pickOrigin: () => pickPointInCircle(random, MOSCOW, random.pick([0, 2])),
  }),
  'ties in distance, freshness and rating': (random) => ({
    fields: repeat(300, () => ({
      point: { lat: 55.75, lng: 37.5 + random.pick([-0.125, -0.0625, 0, 0.0625, 0.125]) },
      now: new Date(SEEDED_NOW_MS - random.pick([1000, 2000])),
      ratingAvg: random.pick([0, 5]),
      ratingCount: 1,
    })),
    pickOrigin: () => ({ lat: 55.75, lng: 37.5 }),
  }),
  'address-only listings': (random) => ({
    fields: repeat(200, () => ({
      point: random.chance(0.5) ? null : pickPointInCircle(random, MOSCOW, 8),
    })),
    pickOrigin: () => pickPointInCircle(random, MOSCOW, 5),
  }),
  'a few pins far from their city': (random) => ({
    fields: repeat(30, () => ({ point: pickPointInCircle(random, MOSCOW, 2000) })),
    pickOrigin: () => pickPointInCircle(random, MOSCOW, 50),
  }),
  'an empty city': (random) => ({
    fields: repeat(20, () => ({ point: MURMANSK, cityId: 'murmansk' })),
    pickOrigin: () => pickPointInCircle(random, MOSCOW, 20),
  }),
};

function buildWorkers(fieldsList) {
  const random = createRandom(1);
  return fieldsList.map((fields) =>
    buildSeededListing(random, LISTING_TYPE.WORKER, { ...VISIBLE, ...fields }),
  );
}

function buildCity(count, fields) {
  const { pickHome } = createCityLayout(createRandom(2), 'moscow');
  return buildWorkers(repeat(count, () => ({ point: pickHome(), ...fields })));
}

function createSearch(listings, fields) {
  const { readListings, queries } = createMemoryReader(listings);
  const criteria = buildSearchCriteria({
    listingType: LISTING_TYPE.WORKER,
    cityId: 'moscow',
    ...fields,
  });
  const readPage = (continuation, options) =>
    readSearchPage(readListings, { criteria, viewer: SEEDED_VIEWER, continuation, ...options });
  return { readPage, queries, criteria };
}

describe.each(Object.values(LISTING_TYPE))('%s search against brute force', (listingType) => {
  it.each(Object.keys(LAYOUTS))('gives the same results on every page for %s', async (name) => {
    const random = createRandom(name.length);
    const { cityId = 'moscow', fields, pickOrigin } = LAYOUTS[name](random);
    const listings = fields.map((item) =>
      buildSeededListing(random, listingType, { cityId, ...item }),
    );

    for (let trial = 0; trial < 40; trial += 1) {
      const criteria = pickCriteria(random, { listingType, cityId, origin: pickOrigin() });
      const { readPage } = createSearch(listings, criteria);
      const pages = await readAllPages((continuation) =>
        readPage(continuation, {
          pageSize: random.pick([1, 20, 300]),
          readBudget: random.pick([30, SEARCH_READ_BUDGET]),
        }),
      );

      const expectedIds = getResultIds(searchByBruteForce(listings, criteria));
      const ids = getResultIds(pages.flatMap(({ results }) => results));
      expect({ criteria, ids }).toEqual({ criteria, ids: expectedIds });
      const totalCounts = pages
        .map(({ totalCount }) => totalCount)
        .filter((count) => count !== null);
      expect(new Set(totalCounts)).toEqual(new Set([expectedIds.length]));
    }
  });
});

describe.each(Object.values(SEARCH_SORT))('search by %s', (sort) => {
  it('finds a Khimki worker 2 km from a Moscow family by radius, and not in the whole city', async () => {
    const origin = { lat: 55.88, lng: 37.445 };
    const workers = buildWorkers([{ cityId: 'khimki', point: movePoint(origin, 2, 0) }]);

    const nearby = await createSearch(workers, { sort, origin, radiusKm: 3 }).readPage();
    const wholeCity = await createSearch(workers, { sort, origin, radiusKm: null }).readPage();

    expect(nearby.results).toEqual([{ listing: workers[0], distanceKm: expect.closeTo(2, 1) }]);
    expect(wholeCity.totalCount).toBe(0);
  });

  it('lists an address-only worker last, with no distance', async () => {
    const [addressOnly, pinned] = buildWorkers([
      { point: null, ratingAvg: 5, now: new Date(SEEDED_NOW_MS) },
      { point: movePoint(MOSCOW, 20, 0), ratingAvg: 1 },
    ]);

    const page = await createSearch([addressOnly, pinned], { sort, radiusKm: null }).readPage();

    expect(page.results).toEqual([
      { listing: pinned, distanceKm: expect.closeTo(20, 0) },
      { listing: addressOnly, distanceKm: null },
    ]);
  });

  it('stops a rare filter at the read budget without reporting a total', async () => {
    const workers = buildCity(3000, { hasLicence: false });
    const { readPage, queries } = createSearch(workers, { sort, radiusKm: 25, hasLicence: true });

    const page = await readPage();

    expect(countReads(queries)).toBeLessThanOrEqual(SEARCH_READ_BUDGET);
    expect(page.checkedCount).toBeGreaterThan(SEARCH_READ_BUDGET * 0.9);
    expect(page).toMatchObject({ results: [], isPartial: true, totalCount: null });
  });

  it('reads no listing twice over all pages', async () => {
    const { readPage } = createSearch(buildCity(500), { sort, radiusKm: null });

    const pages = await readAllPages(readPage);

    expect(pages.at(-1)).toMatchObject({ checkedCount: 500, totalCount: 500, isPartial: false });
  });

  it('does not repeat a worker whose profile changes between pages', async () => {
    const workers = buildCity(100);
    const { readPage } = createSearch(workers, { sort, radiusKm: null });
    const firstPage = await readPage();
    const editedWorker = firstPage.results[0].listing;
    const farPin = buildGeoFields(movePoint(MOSCOW, 100, 0));
    Object.assign(editedWorker, { ...farPin, ratingAvg: 0, ratingCount: 0, updatedAt: 0 });

    const lastPage = await readPage(firstPage.continuation, { pageSize: 300 });

    expect(lastPage.results).toHaveLength(80);
    expect(getResultIds(lastPage.results)).not.toContain(editedWorker.id);
  });
});

it('reports a radius within which a partial search has missed nothing', async () => {
  const workers = buildCity(3000, { hasLicence: false });
  workers
    .filter((_worker, index) => index % 200 === 0)
    .forEach((worker) => (worker.hasLicence = true));
  const { readPage, criteria } = createSearch(workers, { radiusKm: 25, hasLicence: true });

  const { results, searchedRadiusKm } = await readPage();

  expect(searchedRadiusKm).toBeGreaterThan(3);
  expect(results).toEqual(searchByBruteForce(workers, { ...criteria, radiusKm: searchedRadiusKm }));
});

it('returns the first page of 2,000 workers at one point without reading them all', async () => {
  const { readPage, queries } = createSearch(buildCity(2000, { point: MOSCOW }));

  const page = await readPage();

  expect(page.results).toHaveLength(20);
  expect(countReads(queries)).toBeLessThan(150);
});

it.each([1, 5, 25])('searches %i km of an empty city in at most 3 queries', async (radiusKm) => {
  const { readPage, queries } = createSearch([], { radiusKm });

  const page = await readPage();

  expect(page.totalCount).toBe(0);
  expect(queries.length).toBeLessThanOrEqual(3);
});

it('makes at most 5 queries a page on average when it pages far from the origin', async () => {
  const { readPage, queries } = createSearch(buildCity(3000), { radiusKm: 25 });

  const pages = await readAllPages(readPage, 30);

  expect(queries.length / pages.length).toBeLessThanOrEqual(5);
});
