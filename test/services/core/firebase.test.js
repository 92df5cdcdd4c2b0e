import { ERROR_CODE } from '@podmoga/domain';
import {
  awaitWrite,
  callFunction,
  readDocument,
  readDocumentsByIds,
  readPage,
  subscribeToDocument,
} from '@podmoga/mobile/core/firebase/index.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { collection, disableNetwork, doc, updateDoc } from 'firebase/firestore';

const { clock, createClient, createEmployer, createWorker, db } = setUpBackend();

let user;
let client;

const getUserReference = (userId = user.id) => doc(client.firestore, 'users', userId);

beforeEach(async () => {
  user = await createEmployer();
  client = await createClient(user);
});

it('reads timestamps as epoch milliseconds, nested ones too', async () => {
  expect(await readDocument(getUserReference())).toMatchObject({
    id: user.id,
    createdAt: clock.now(),
    consent: { acceptedAt: clock.now() },
  });
});

it('reads a denied document as null', async () => {
  const otherUser = await createEmployer();

  expect(await readDocument(getUserReference(otherUser.id))).toBeNull();
});

it('fails a read with NETWORK offline', async () => {
  await disableNetwork(client.firestore);

  const read = readDocument(getUserReference());

  await expect(read).rejects.toMatchObject({ code: ERROR_CODE.NETWORK });
});

it('reads more than 30 ids in their order, without missing or repeated ones', async () => {
  const ids = Array.from({ length: 35 }, (_value, index) => `user${35 - index}`);
  await Promise.all(ids.map((id) => db.doc(`publicUsers/${id}`).set({})));

  const publicUsers = collection(client.firestore, 'publicUsers');
  const entities = await readDocumentsByIds(publicUsers, ['missing', ...ids, ids[0]]);

  expect(entities.map(({ id }) => id)).toEqual(ids);
});

it('continues a page from its cursor to the end', async () => {
  await Promise.all([createEmployer(), createEmployer()]);
  const publicUsers = collection(client.firestore, 'publicUsers');

  const firstPage = await readPage(publicUsers, { pageSize: 2 });
  const lastPage = await readPage(publicUsers, { pageSize: 2, cursor: firstPage.nextCursor });

  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(3);
  expect(lastPage.nextCursor).toBeNull();
});

it('fails a write that the rules refuse with FORBIDDEN', async () => {
  const write = awaitWrite(updateDoc(getUserReference(), { roles: ['moderator'] }));

  await expect(write).rejects.toMatchObject({ code: ERROR_CODE.FORBIDDEN });
});

it('fails an unacknowledged write with NETWORK', async () => {
  await disableNetwork(client.firestore);

  const write = awaitWrite(updateDoc(getUserReference(), { showPhone: true }), { timeoutMs: 50 });

  await expect(write).rejects.toMatchObject({ code: ERROR_CODE.NETWORK });
});

it("throws a function's refusal as a DomainError with its params", async () => {
  await expect(callFunction(client, 'setUserRoles', { roles: [] })).rejects.toMatchObject({
    name: 'DomainError',
    code: ERROR_CODE.INVALID_INPUT,
    params: { field: 'roles' },
  });
});

it('restarts a denied listener until the document is readable', async () => {
  const { id } = await createWorker({ profile: { published: false } });
  let unsubscribe;

  const profile = await new Promise((resolve) => {
    unsubscribe = subscribeToDocument(doc(client.firestore, 'workerProfiles', id), (entity) => {
      if (entity) resolve(entity);
      else db.doc(`workerProfiles/${id}`).update({ published: true });
    });
  });
  unsubscribe();

  expect(profile).toMatchObject({ id, published: true });
});
