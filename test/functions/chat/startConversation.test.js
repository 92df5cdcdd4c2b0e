import { ERROR_CODE, HOUR_MS, RESPONSE_STATUS, VACANCY_STATUS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const backend = setUpBackend();
const { callFunction, clock, createEmployer, createResponse, createVacancy, createWorker } =
  backend;
const { db, readDocument } = backend;

let employer;
let worker;

beforeEach(async () => {
  [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
});

function startConversation(fields, caller = employer) {
  return callFunction('startConversation', { workerId: worker.id, ...fields }, caller);
}

function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ details: { code } });
}

function createWorkers(count) {
  return Promise.all(Array.from({ length: count }, () => createWorker()));
}

test('creates a conversation that only the employer sees, with the vacancy as context', async () => {
  const vacancy = await createVacancy(employer);

  const { conversationId } = await startConversation({ vacancyId: vacancy.id });

  expect(await readDocument(`conversations/${conversationId}`)).toMatchObject({
    participantIds: [employer.id, worker.id],
    visibleTo: [employer.id],
    vacancyId: vacancy.id,
    vacancyTitle: vacancy.title,
    lastMessageAt: null,
  });
});

test('a repeated call returns the same conversation and keeps its context', async () => {
  const vacancy = await createVacancy(employer);
  const first = await startConversation({ vacancyId: vacancy.id });
  const expectedConversation = await readDocument(`conversations/${first.conversationId}`);

  expect(await startConversation()).toEqual(first);
  expect(await readDocument(`conversations/${first.conversationId}`)).toEqual(expectedConversation);
});

test('another vacancy replaces the context', async () => {
  await startConversation({ vacancyId: (await createVacancy(employer)).id });
  const vacancy = await createVacancy(employer, { title: 'Уборка по субботам' });

  const { conversationId } = await startConversation({ vacancyId: vacancy.id });

  expect(await readDocument(`conversations/${conversationId}`)).toMatchObject({
    vacancyTitle: 'Уборка по субботам',
  });
});

test('the title of a draft does not reach the worker', async () => {
  const draft = await createVacancy(employer, { status: VACANCY_STATUS.DRAFT });

  const { conversationId } = await startConversation({ vacancyId: draft.id });

  expect(await readDocument(`conversations/${conversationId}`)).toMatchObject({
    vacancyTitle: null,
  });
});

test("refuses another employer's vacancy", async () => {
  const vacancy = await createVacancy(await createEmployer());

  await expectRefusal(startConversation({ vacancyId: vacancy.id }), ERROR_CODE.FORBIDDEN);
});

test('refuses a caller without the employer role', async () => {
  await expectRefusal(startConversation({}, await createWorker()), ERROR_CODE.ROLE_REQUIRED);
});

test('refuses a conversation with oneself', async () => {
  await expectRefusal(startConversation({ workerId: employer.id }), ERROR_CODE.FORBIDDEN);
});

test('refuses a worker who has blocked the employer', async () => {
  await db.doc(`users/${worker.id}/lists/blockedUsers`).set({ userIds: [employer.id] });

  await expectRefusal(startConversation(), ERROR_CODE.USER_UNAVAILABLE);
});

describe('a worker with an unpublished profile', () => {
  beforeEach(() => db.doc(`workerProfiles/${worker.id}`).update({ published: false }));

  test('is unavailable', async () => {
    await expectRefusal(startConversation(), ERROR_CODE.USER_UNAVAILABLE);
  });

  test('is available after responding', async () => {
    await createResponse(await createVacancy(employer), worker);

    expect(await startConversation()).toEqual({ conversationId: `${employer.id}_${worker.id}` });
  });

  test('is unavailable after withdrawing the response', async () => {
    const status = RESPONSE_STATUS.WITHDRAWN;
    await createResponse(await createVacancy(employer), worker, { status });

    await expectRefusal(startConversation(), ERROR_CODE.USER_UNAVAILABLE);
  });
});

describe('the limit of 10 new conversations an hour', () => {
  test('is exact under 13 concurrent calls', async () => {
    const workers = await createWorkers(13);

    const results = await Promise.allSettled(
      workers.map(({ id }) => startConversation({ workerId: id })),
    );

    const refusals = results.filter(({ status }) => status === 'rejected');
    expect(refusals.map(({ reason }) => reason.details)).toEqual(
      Array(3).fill({
        code: ERROR_CODE.CONVERSATION_LIMIT,
        params: { limit: 10, retryAt: clock.now() + HOUR_MS },
      }),
    );
    expect((await db.collection('conversations').get()).size).toBe(10);
  });

  test('spares existing conversations and ends after an hour', async () => {
    const workers = await createWorkers(10);
    for (const { id } of workers) await startConversation({ workerId: id });

    await expect(startConversation({ workerId: workers[0].id })).resolves.toBeDefined();
    clock.advance(HOUR_MS - 1);
    await expectRefusal(startConversation(), ERROR_CODE.CONVERSATION_LIMIT);
    clock.advance(1);
    await expect(startConversation()).resolves.toBeDefined();
  });
});
