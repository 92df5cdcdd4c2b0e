import { MESSAGE_RATE_LIMIT, MINUTE_MS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { limit, windowMs } = MESSAGE_RATE_LIMIT;

const backend = setUpBackend();
const { clock, createConversation, createEmployer, createWorker, readDocument } = backend;

let employer;
let worker;
let conversation;

beforeEach(async () => {
  [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  conversation = await createConversation(employer, worker, { messages: [] });
});

async function storeMessage(parent = conversation) {
  const { id } = await backend.createMessage(parent, { senderId: employer.id });
  return `conversations/${parent.id}/messages/${id}`;
}

function storeMessages(count, parent) {
  return Promise.all(Array.from({ length: count }, () => storeMessage(parent)));
}

function runMessageTrigger(path) {
  return backend.runTrigger('publishMessageChange', path);
}

async function readPausedUntilMs(user) {
  return (await readDocument(`users/${user.id}`)).messagesPausedUntil?.toMillis() ?? null;
}

test('a sender below the limit is not paused', async () => {
  const [path] = await storeMessages(limit - 1);

  await runMessageTrigger(path);

  expect(await readPausedUntilMs(employer)).toBeNull();
});

test('reaching the limit across conversations pauses only the sender', async () => {
  await storeMessages(
    limit - 1,
    await createConversation(employer, await createWorker(), { messages: [] }),
  );

  await runMessageTrigger(await storeMessage());

  expect(await readPausedUntilMs(employer)).toBe(clock.now() + windowMs);
  expect(await readPausedUntilMs(worker)).toBeNull();
});

test('messages before the window do not count', async () => {
  await storeMessages(limit);
  clock.advance(windowMs);

  await runMessageTrigger(await storeMessage());

  expect(await readPausedUntilMs(employer)).toBeNull();
});

test('a late event does not change the pause', async () => {
  const [earlierPath] = await storeMessages(limit);
  clock.advance(MINUTE_MS);
  const expectedUntilMs = clock.now() + windowMs;
  await runMessageTrigger(await storeMessage());
  clock.advance(MINUTE_MS);

  await runMessageTrigger(earlierPath);

  expect(await readPausedUntilMs(employer)).toBe(expectedUntilMs);
});
