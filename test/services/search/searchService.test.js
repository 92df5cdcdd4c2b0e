import { buildSearchCriteria, LISTING_MODEL, LISTING_TYPE, SEARCH_SORT } from '@podmoga/domain';
import {
  searchListings,
  suggestSearchChange,
} from '@podmoga/mobile/features/search/services/searchService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import {
  getResultIds,
  readAllPages,
  searchByBruteForce,
  SEEDED_VIEWER as viewer,
} from '@podmoga/test/support/search/bruteForce.js';
import { createRandom } from '@podmoga/test/support/search/random.js';
import { pickCriteria } from '@podmoga/test/support/search/seededCriteria.js';
import { buildSeededListing, storeListings } from '@podmoga/test/support/search/seededListings.js';
import { movePoint, pickPointInCircle } from '@podmoga/test/support/search/seededPoints.js';
import { Timestamp } from 'firebase-admin/firestore';
import { disableNetwork } from 'firebase/firestore';

const { createClient, createEmployer, createWorker, db } = setUpBackend();

const WORKER_SEARCH = buildSearchCriteria({ listingType: LISTING_TYPE.WORKER, cityId: 'moscow' });
const { origin } = WORKER_SEARCH;

async function searchAllIds(firebase, criteria, pageSize) {
  const pages = await readAllPages((continuation) =>
    searchListings(firebase, { criteria, viewer, continuation, pageSize }),
  );
  return getResultIds(pages.flatMap(({ results }) => results));
}

it.each(Object.values(LISTING_TYPE))(
  'pages through %s listings under the rules exactly as brute force orders them',
  async (listingType) => {
    const random = createRandom(7);
    const pickPoint = () => random.pick([null, origin, pickPointInCircle(random, origin, 12)]);
    const listings = Array.from({ length: 150 }, () =>
      buildSeededListing(random, listingType, { point: pickPoint() }),
    );
    await storeListings(db.collection(LISTING_MODEL[listingType].collection), listings);
    const firebase = await createClient(await createEmployer());

    for (let trial = 0; trial < 25; trial += 1) {
      const criteria = pickCriteria(random, { listingType, cityId: 'moscow', origin });
      const expectedIds = getResultIds(searchByBruteForce(listings, criteria));

      const ids = await searchAllIds(firebase, criteria, 10);

      expect({ criteria, ids }).toEqual({ criteria, ids: expectedIds });
    }
  },
);

it('skips no worker whose update times differ by microseconds', async () => {
  const workers = await Promise.all(
    Array.from({ length: 12 }, (_item, index) =>
      createWorker({
        profile: { updatedAt: new Timestamp(1_800_000_000, 999_999_000 - index * 1000) },
      }),
    ),
  );
  const firebase = await createClient(await createEmployer());

  const ids = await searchAllIds(firebase, { ...WORKER_SEARCH, sort: SEARCH_SORT.FRESHNESS }, 1);

  expect(ids).toEqual(workers.map(({ uid }) => uid));
});

it('suggests the radius that reaches the nearest worker', async () => {
  await createWorker({ profile: { point: movePoint(origin, 8, 0) } });
  const firebase = await createClient(await createEmployer());

  const suggestion = await suggestSearchChange(firebase, { criteria: WORKER_SEARCH, viewer });

  expect(suggestion).toMatchObject({ criteria: { radiusKm: 10 }, totalCount: 1 });
});

it('fails offline instead of reporting an empty result', async () => {
  const firebase = await createClient(await createEmployer());
  await disableNetwork(firebase.firestore);

  const search = searchListings(firebase, { criteria: WORKER_SEARCH, viewer });

  await expect(search).rejects.toMatchObject({ code: 'network' });
});
