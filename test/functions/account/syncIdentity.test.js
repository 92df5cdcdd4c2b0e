import { setUpBackend } from '@podmoga/test/support/backend.js';

const { createEmployer, createVacancy, createWorker, db, readDocument, runTrigger } =
  setUpBackend();

const TRIGGER_BY_COLLECTION = {
  users: 'syncIdentityOnUserWrite',
  workerProfiles: 'syncIdentityOnProfileWrite',
  verifications: 'syncIdentityOnVerificationWrite',
};

/** Merges `fields` into a document, or deletes it for `null`, and runs its trigger. */
async function writeDocument(path, fields) {
  const before = (await readDocument(path)) ?? undefined;
  await (fields ? db.doc(path).set(fields, { merge: true }) : db.doc(path).delete());
  await runTrigger(TRIGGER_BY_COLLECTION[path.split('/')[0]], path, { before });
}

function storeVerification({ id, displayName, profile }, kind, status = 'verified') {
  const fields = { userId: id, kind, status, displayName, birthYear: profile.birthYear };
  return writeDocument(`verifications/${id}_${kind}`, fields);
}

async function createUserWithListings() {
  const user = await createWorker({ roles: ['worker', 'employer'] });
  const vacancy = await createVacancy(user);
  const paths = [`publicUsers/${user.id}`, `workerProfiles/${user.id}`, `vacancies/${vacancy.id}`];
  const readCopies = () => Promise.all(paths.map(readDocument));
  const readBadges = async () => (await readCopies()).map(({ verified }) => verified);
  return { user, readCopies, readBadges };
}

it('creates a public user that holds no contact', async () => {
  const employer = await createEmployer({ phone: '+79161234567', showPhone: true });
  await db.doc(`publicUsers/${employer.id}`).delete();

  await runTrigger('syncIdentityOnUserWrite', `users/${employer.id}`);

  expect(await readDocument(`publicUsers/${employer.id}`)).toEqual({
    displayName: employer.displayName,
    photoUrl: null,
    verified: false,
    callAllowed: true,
    blocked: false,
    lastActiveDate: null,
  });
});

it('allows no call without a phone number', async () => {
  const { id } = await createEmployer({ phone: null, showPhone: false });

  await writeDocument(`users/${id}`, { showPhone: true });

  expect(await readDocument(`publicUsers/${id}`)).toMatchObject({ callAllowed: false });
});

it('copies a new name to the public user and the listings', async () => {
  const { user, readCopies } = await createUserWithListings();
  const displayName = '<b>Имя</b>';

  await writeDocument(`users/${user.id}`, { displayName });

  expect(await readCopies()).toMatchObject([
    { displayName },
    { displayName },
    { employerName: displayName },
  ]);
});

it.each([
  ['worker_passport', 'verified', [true, true, true]],
  ['employer_id', 'verified', [true, false, true]],
  ['worker_passport', 'pending', [false, false, false]],
])('derives the badges of a %s that is %s', async (kind, status, expectedBadges) => {
  const { user, readBadges } = await createUserWithListings();

  await storeVerification(user, kind, status);

  expect(await readBadges()).toEqual(expectedBadges);
});

it.each([
  ['users', { displayName: 'Другое имя' }],
  ['workerProfiles', { birthYear: 1951 }],
])('removes the badge when %s changes to %j', async (collection, fields) => {
  const { user, readBadges } = await createUserWithListings();
  await storeVerification(user, 'worker_passport');

  await writeDocument(`${collection}/${user.id}`, fields);

  expect(await readBadges()).toEqual([false, false, false]);
});

it('shows the photo only from the first publication on', async () => {
  const { id } = await createWorker({ profile: { published: false, firstPublishedAt: null } });

  await writeDocument(`workerProfiles/${id}`, { photoUrl: 'photo' });
  expect(await readDocument(`publicUsers/${id}`)).toMatchObject({ photoUrl: null });

  await writeDocument(`workerProfiles/${id}`, { published: true });
  expect(await readDocument(`publicUsers/${id}`)).toMatchObject({ photoUrl: 'photo' });
});

it('withdraws the photo of a hidden profile', async () => {
  const { id } = await createWorker();

  await writeDocument(`workerProfiles/${id}`, { hidden: true });

  expect(await readDocument(`publicUsers/${id}`)).toMatchObject({ photoUrl: null });
});

it('withdraws the name and the photo of a blocked user', async () => {
  const { id } = await createWorker();

  await writeDocument(`users/${id}`, { blocked: true });

  const expectedFields = { blocked: true, displayName: '', photoUrl: null };
  expect(await readDocument(`publicUsers/${id}`)).toMatchObject(expectedFields);
});

it.each([{ deleting: true }, null])(
  'removes the public user for good when the account becomes %j',
  async (fields) => {
    const { id } = await createWorker();

    await writeDocument(`users/${id}`, fields);
    await runTrigger('syncIdentityOnProfileWrite', `workerProfiles/${id}`);

    expect(await readDocument(`publicUsers/${id}`)).toBeNull();
  },
);

it('changes nothing when an old event is replayed', async () => {
  const { user, readCopies } = await createUserWithListings();
  await writeDocument(`users/${user.id}`, { displayName: 'Новое имя' });
  const expectedCopies = await readCopies();

  await runTrigger('syncIdentityOnUserWrite', `users/${user.id}`);

  expect(await readCopies()).toEqual(expectedCopies);
});
