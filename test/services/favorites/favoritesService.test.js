import { LISTING_TYPE } from '@podmoga/domain';
import {
  readFavorites,
  setFavorite,
  subscribeToFavoriteIds,
} from '@podmoga/mobile/features/favorites/services/favoritesService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { clock, createClient, createEmployer, createVacancy, createWorker } = setUpBackend();

function readFavoriteIds(firebase, owner) {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToFavoriteIds(
      firebase,
      owner,
      (listingIds) => {
        unsubscribe();
        resolve(listingIds);
      },
      reject,
    );
  });
}

it('keeps each list newest first, with no duplicate after a retry', async () => {
  const { uid: userId } = await createEmployer();
  const firebase = await createClient(userId);
  const owner = { userId, listingType: LISTING_TYPE.WORKER };
  for (const listingId of ['first', 'second', 'third', 'first']) {
    await setFavorite(firebase, { ...owner, listingId, isFavorite: true });
  }

  await setFavorite(firebase, { ...owner, listingId: 'second', isFavorite: false });

  expect(await readFavoriteIds(firebase, owner)).toEqual(['third', 'first']);
  expect(await readFavoriteIds(firebase, { userId, listingType: LISTING_TYPE.VACANCY })).toEqual(
    [],
  );
});

it('marks paused, hidden, expired, blocked and deleted vacancies as unavailable', async () => {
  const employer = await createEmployer();
  const vacancies = await Promise.all(
    [
      { status: 'paused' },
      { hidden: true },
      { expiresAt: new Date(clock.now() - 1) },
      { employerId: 'blocked' },
      {},
    ].map((fields) => createVacancy(employer, fields)),
  );
  const listingIds = [...vacancies.map(({ id }) => id), 'deleted'];
  const firebase = await createClient(await createWorker());

  const favorites = await readFavorites(firebase, {
    listingType: LISTING_TYPE.VACANCY,
    listingIds,
    viewer: { blockedUserIds: ['blocked'], nowMs: clock.now() },
  });

  expect(favorites.map(({ id }) => id)).toEqual(listingIds);
  expect(favorites.map(({ listing }) => listing !== null)).toEqual([
    false,
    false,
    false,
    false,
    true,
    false,
  ]);
});

it('reads a page of 30 workers under the rules', async () => {
  const workers = await Promise.all(Array.from({ length: 30 }, () => createWorker()));
  const listingIds = workers.map(({ uid }) => uid);
  const firebase = await createClient(await createEmployer());

  const favorites = await readFavorites(firebase, {
    listingType: LISTING_TYPE.WORKER,
    listingIds,
    viewer: { blockedUserIds: [], nowMs: clock.now() },
  });

  expect(favorites.map(({ listing }) => listing.userId)).toEqual(listingIds);
});
