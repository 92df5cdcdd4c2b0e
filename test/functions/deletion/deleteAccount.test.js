import { ERROR_CODE, HOUR_MS, IMAGE_LIMITS, NOTIFICATION_KIND } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { readAllDocuments } from '@podmoga/test/support/readAllDocuments.js';
import { WriteBatch } from 'firebase-admin/firestore';
import { createUserFootprint, PERSONAL_DATA, signIn } from './createUserFootprint.js';

const backend = setUpBackend();
const { auth, callFunction, clock, db, functions, readDocument, runJob, runTrigger } = backend;
const { createConversation, createEmployer, createVacancy, createWorker } = backend;

const markDeleted = (user) => callFunction('deleteAccount', {}, user);

async function deleteAccount(user) {
  await markDeleted(user);
  await runTrigger('eraseDeletedAccount', `users/${user.id}`);
}

async function removeTombstones() {
  clock.advance(HOUR_MS);
  await runJob('finishAccountDeletions');
}

/** The keys of `PERSONAL_DATA` whose values occur in any path or string of `documents`. */
function findPersonalData(documents) {
  const text = JSON.stringify(documents);
  // Four digits also occur by chance inside ids and times, so they must be a whole string.
  const searchTexts = { ...PERSONAL_DATA, passportDigits: `"${PERSONAL_DATA.passportDigits}"` };
  return Object.keys(searchTexts).filter((key) => text.includes(searchTexts[key]));
}

function findImagePaths(documents) {
  const hasImage = (fields) => fields.image || fields.snapshot?.photo;
  return Object.keys(documents).filter((path) => hasImage(documents[path]));
}

/** The collections, as `conversations/messages`, in which `userId` occurs in a path or a field. */
function findCollectionsWithId(documents, userId) {
  const paths = Object.keys(documents).filter((path) =>
    JSON.stringify([path, documents[path]]).includes(userId),
  );
  const names = paths.map((path) => path.split('/').filter((_, index) => index % 2 === 0));
  return [...new Set(names.map((segments) => segments.join('/')))].sort();
}

/** Delivers to every trigger the changes between two states of the database. */
async function deliverChanges(documentsBefore, documentsAfter) {
  for (const [name, { __endpoint }] of Object.entries(functions)) {
    const pattern = __endpoint.eventTrigger?.eventFilterPathPatterns.document;
    if (!pattern) continue;
    const pathExpression = new RegExp(`^${pattern.replace(/\{\w+\}/g, '[^/]+')}$`);
    const paths = Object.keys({ ...documentsBefore, ...documentsAfter });
    for (const path of paths.filter((candidate) => pathExpression.test(candidate))) {
      await runTrigger(name, path, { before: documentsBefore[path] });
    }
  }
}

async function readNotifications({ id }, kind) {
  const query = db.collection(`users/${id}/notifications`).where('kind', '==', kind);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

describe('for a user who has used every feature', () => {
  let footprint;

  beforeEach(async () => {
    footprint = await createUserFootprint(backend);
  });

  it('leaves no name, contact, image or private text in the whole database', async () => {
    const documentsBefore = await readAllDocuments(db);
    expect(findPersonalData(documentsBefore)).toEqual(Object.keys(PERSONAL_DATA));
    expect(findImagePaths(documentsBefore)).toHaveLength(6);

    await deleteAccount(footprint.user);
    await deliverChanges(documentsBefore, await readAllDocuments(db));

    const documents = await readAllDocuments(db);
    expect(findPersonalData(documents)).toEqual([]);
    expect(findImagePaths(documents)).toEqual([]);
    expect(Object.keys(documents).filter((path) => path.startsWith('signInCodes'))).toEqual([]);
  });

  it('leaves the id only in documents of other people', async () => {
    await deleteAccount(footprint.user);
    await removeTombstones();

    expect(findCollectionsWithId(await readAllDocuments(db), footprint.user.id)).toEqual([
      'conversations',
      'conversations/messages',
      'moderationCases',
      'rateLimits',
      'reports',
      'reviews',
      'users/notifications',
      'users/pushReceipts',
    ]);
  });

  it('recreates nothing of the user when triggers are delivered late or again', async () => {
    const { id } = footprint.user;
    const documentsBefore = await readAllDocuments(db);
    await deleteAccount(footprint.user);
    await removeTombstones();

    await deliverChanges(documentsBefore, await readAllDocuments(db));
    await deliverChanges({}, await readAllDocuments(db));

    const documents = await readAllDocuments(db);
    const isOwnPath = (path) => path.split('/').includes(id) || documents[path].actorId === id;
    expect(Object.keys(documents).filter(isOwnPath)).toEqual([]);
    expect(findPersonalData(documents)).toEqual([]);
  });

  it('finishes through the scheduled job when the trigger is interrupted', async () => {
    await markDeleted(footprint.user);
    const outage = jest.spyOn(db, 'collectionGroup').mockImplementationOnce(() => {
      throw new Error('Firestore is unavailable');
    });
    const run = runTrigger('eraseDeletedAccount', `users/${footprint.user.id}`);
    await expect(run).rejects.toThrow('Firestore is unavailable');
    outage.mockRestore();
    expect(findPersonalData(await readAllDocuments(db))).not.toEqual([]);

    await runJob('finishAccountDeletions');

    expect(findPersonalData(await readAllDocuments(db))).toEqual([]);
  });

  it('keeps the reviews that the user wrote, with their marks', async () => {
    await deleteAccount(footprint.user);

    const { id, text, rating } = footprint.writtenReview;
    const expectedFields = { text, rating, hadInterview: true, hidden: false };
    expect(await readDocument(`reviews/${id}`)).toMatchObject(expectedFields);
  });

  it('keeps the chat for the other side, with its upcoming invitation cancelled', async () => {
    await deleteAccount(footprint.user);

    const reference = db.doc(`conversations/${footprint.conversationId}`);
    const { docs } = await reference.collection('messages').orderBy('sentAt').get();
    expect((await reference.get()).get('visibleTo')).toEqual([footprint.worker.id]);
    expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
      { inviteStatus: 'cancelled' },
      { text: 'До встречи!' },
    ]);
  });

  it('tells waiting applicants and interview partners once', async () => {
    await deleteAccount(footprint.user);
    await removeTombstones();

    const { EMPLOYER_DELETED, INVITATION_STATUS_CHANGED } = NOTIFICATION_KIND;
    expect(await readNotifications(footprint.applicant, EMPLOYER_DELETED)).toHaveLength(1);
    expect(await readNotifications(footprint.declinedApplicant, EMPLOYER_DELETED)).toEqual([]);
    for (const partner of [footprint.worker, footprint.employer]) {
      expect(await readNotifications(partner, INVITATION_STATUS_CHANGED)).toMatchObject([
        { params: { status: 'cancelled' } },
      ]);
    }
  });
});

it('ends access before the erasure runs', async () => {
  const worker = await createWorker();

  await markDeleted(worker);

  const call = callFunction('recordActivity', {}, worker);
  await expect(call).rejects.toMatchObject({ details: { code: ERROR_CODE.UNAUTHENTICATED } });
});

it('removes the Auth user', async () => {
  const employer = await createEmployer();

  await deleteAccount(employer);

  await expect(auth.getUser(employer.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('changes nothing of an unrelated user', async () => {
  const [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  await backend.createResponse(await createVacancy(employer), worker);
  await createConversation(employer, worker);
  await backend.createReview(employer, worker);
  const expectedDocuments = await readAllDocuments(db);

  await deleteAccount(await createWorker());
  await removeTombstones();

  expect(await readAllDocuments(db)).toEqual(expectedDocuments);
});

it('lets the contact register afresh while the erasure is pending', async () => {
  const oldUser = await signIn(backend, PERSONAL_DATA.email);
  await markDeleted(oldUser);

  const newUser = await signIn(backend, PERSONAL_DATA.email);
  await removeTombstones();

  expect(newUser.id).not.toBe(oldUser.id);
  const expectedFields = { email: PERSONAL_DATA.email, roles: [], deleting: false };
  expect(await readDocument(`users/${newUser.id}`)).toMatchObject(expectedFields);
});

it('removes a conversation and its messages once both parties are gone', async () => {
  const [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  await createConversation(employer, worker);

  await deleteAccount(employer);
  await deleteAccount(worker);
  await removeTombstones();

  expect(await readAllDocuments(db)).toEqual({});
});

it('erases more documents than fit in one page', async () => {
  const employer = await createEmployer();
  await Promise.all(Array.from({ length: 205 }, () => createVacancy(employer)));

  await deleteAccount(employer);

  expect((await db.collection('vacancies').get()).size).toBe(0);
});

it('deletes images in commits that stay under the limit of 10 MiB', async () => {
  const worker = await createWorker();
  const paths = Array.from({ length: 15 }, (_value, index) => `images/${index}`);
  await Promise.all(paths.map((path) => db.doc(path).set({ ownerId: worker.id })));
  // The emulator does not enforce the limit, so the test counts the deletions of each batch.
  const deletions = jest.spyOn(WriteBatch.prototype, 'delete');

  await deleteAccount(worker);

  const { calls, contexts } = deletions.mock;
  const batches = contexts.filter((_batch, index) => paths.includes(calls[index][0].path));
  const batchSizes = batches.map((batch) => batches.filter((other) => other === batch).length);
  deletions.mockRestore();
  expect(batches).toHaveLength(paths.length);
  expect(Math.max(...batchSizes) * IMAGE_LIMITS.STORED_MAX_BYTES).toBeLessThan(10 * 2 ** 20);
});

it('keeps the open reports of a review that outlives its author', async () => {
  const [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  const review = await backend.createReview(employer, worker);
  const report = { targetType: 'review', targetId: review.id, reason: 'abuse' };
  await callFunction('createReport', report, worker);

  await deleteAccount(employer);
  await removeTombstones();

  for (const collectionName of ['moderationCases', 'reports']) {
    const { docs } = await db.collection(collectionName).get();
    expect(docs.map((snapshot) => snapshot.get('status'))).toEqual(['open']);
  }
});

it.each([
  ['worker', 0],
  ['author', 1],
])(
  'for a reported reply, deleting the review’s %s leaves %i cases',
  async (party, expectedCount) => {
    const [author, worker] = await Promise.all([createEmployer(), createWorker()]);
    const review = await backend.createReview(author, worker, { reply: 'Неправда' });
    const report = { targetType: 'reply', targetId: review.id, reason: 'abuse' };
    await callFunction('createReport', report, author);

    await deleteAccount({ author, worker }[party]);

    for (const collectionName of ['moderationCases', 'reports']) {
      expect((await db.collection(collectionName).get()).size).toBe(expectedCount);
    }
  },
);

it('removes what a call in flight wrote after the erasure', async () => {
  const worker = await createWorker();
  await deleteAccount(worker);
  await db.doc('images/late').set({ ownerId: worker.id });

  await removeTombstones();

  expect(await readAllDocuments(db)).toEqual({});
});

it.each([
  [HOUR_MS - 1, true],
  [HOUR_MS, false],
])('at a tombstone age of %i ms, its existence is %s', async (ageMs, expectedExistence) => {
  const employer = await createEmployer();
  await deleteAccount(employer);
  clock.advance(ageMs);

  await runJob('finishAccountDeletions');

  expect((await db.doc(`users/${employer.id}`).get()).exists).toBe(expectedExistence);
});
