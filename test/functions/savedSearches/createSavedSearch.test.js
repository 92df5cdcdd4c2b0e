import { buildSearchCriteria, ERROR_CODE, SAVED_SEARCH_MAX_COUNT } from '@podmoga/domain';
import {
  createSavedSearch,
  deleteSavedSearch,
  readSavedSearches,
} from '@podmoga/mobile/features/savedSearches/services/savedSearchesService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, clock, createClient, createEmployer, db } = setUpBackend();

const buildCriteria = (fields) =>
  buildSearchCriteria({ listingType: 'worker', cityId: 'moscow', ...fields });
const saveSearch = (user, fields) =>
  callFunction('createSavedSearch', { criteria: { ...buildCriteria(), ...fields } }, user);

async function readStoredCriteria({ uid }) {
  const { docs } = await db.collection(`users/${uid}/savedSearches`).get();
  return docs.map((snapshot) => snapshot.get('criteria'));
}

async function saveDistinctSearches(user, count) {
  for (let index = 1; index <= count; index += 1) await saveSearch(user, { budgetMin: index });
}

it('stores the origin rounded to 3 decimals and no unknown field', async () => {
  const employer = await createEmployer();

  await saveSearch(employer, { origin: { lat: 55.123456, lng: 37.654321 }, note: 'text' });

  expect(await readStoredCriteria(employer)).toEqual([
    buildCriteria({ origin: { lat: 55.123, lng: 37.654 } }),
  ]);
});

it('answers a retry of the last allowed search with the same id', async () => {
  const employer = await createEmployer();
  await saveDistinctSearches(employer, SAVED_SEARCH_MAX_COUNT - 1);

  const first = await saveSearch(employer);
  const retry = await saveSearch(employer);

  expect(retry).toEqual(first);
  expect(await readStoredCriteria(employer)).toHaveLength(SAVED_SEARCH_MAX_COUNT);
});

it('holds the limit under concurrent calls', async () => {
  const employer = await createEmployer();
  await saveDistinctSearches(employer, SAVED_SEARCH_MAX_COUNT - 1);

  const outcomes = await Promise.allSettled(
    [1, 3, 10].map((radiusKm) => saveSearch(employer, { radiusKm })),
  );

  const refusal = { code: ERROR_CODE.SAVED_SEARCH_LIMIT, params: { max: SAVED_SEARCH_MAX_COUNT } };
  expect(outcomes.flatMap(({ reason }) => reason?.details ?? [])).toEqual([refusal, refusal]);
  expect(await readStoredCriteria(employer)).toHaveLength(SAVED_SEARCH_MAX_COUNT);
});

it.each([
  [{ radiusKm: 7 }, ERROR_CODE.INVALID_INPUT],
  [{ origin: null }, ERROR_CODE.INVALID_INPUT],
  [{ cityId: 'unknown' }, ERROR_CODE.INVALID_INPUT],
  [{ listingType: 'vacancy' }, ERROR_CODE.ROLE_REQUIRED],
])("refuses an employer's search with %j", async (fields, code) => {
  const call = saveSearch(await createEmployer(), fields);

  await expect(call).rejects.toMatchObject({ details: { code } });
});

it('lists the remaining searches newest first after a deletion in the app', async () => {
  const employer = await createEmployer();
  const firebase = await createClient(employer);
  const ids = [];
  for (const radiusKm of [1, 3, 5]) {
    ids.push((await createSavedSearch(firebase, buildCriteria({ radiusKm }))).savedSearchId);
    clock.advance(1000);
  }

  await deleteSavedSearch(firebase, { userId: employer.uid, savedSearchId: ids[1] });

  const savedSearches = await readSavedSearches(firebase, employer.uid);
  expect(savedSearches.map(({ criteria }) => criteria.radiusKm)).toEqual([5, 1]);
});
