import { setUpBackend } from '@podmoga/test/support/backend.js';

const backend = setUpBackend();
const { callFunction, createEmployer, createResponse, createVacancy, createWorker, db } = backend;

const users = {};
let vacancy;
beforeEach(async () => {
  [users.employer, users.worker] = await Promise.all([createEmployer(), createWorker()]);
  vacancy = await createVacancy(users.employer);
});

function setStatus(response, status, user) {
  return callFunction('setResponseStatus', { responseId: response.id, status }, user);
}

async function readStatus(response) {
  return (await backend.readDocument(`responses/${response.id}`)).status;
}

it.each([
  ['employer', 'shortlisted', 'worker'],
  ['employer', 'declined', 'worker'],
  ['worker', 'withdrawn', 'employer'],
])('lets the %s set %s, and notifies the %s once', async (authorRole, status, recipientRole) => {
  const response = await createResponse(vacancy, users.worker);

  await setStatus(response, status, users[authorRole]);
  await setStatus(response, status, users[authorRole]);

  expect(await readStatus(response)).toBe(status);
  const { docs } = await db.collection(`users/${users[recipientRole].id}/notifications`).get();
  expect(docs.map((snapshot) => snapshot.get('params').status)).toEqual([status]);
});

it('notifies the worker of a decision that returns to an earlier status', async () => {
  const response = await createResponse(vacancy, users.worker);
  const expectedStatuses = ['declined', 'shortlisted', 'declined'];

  for (const status of expectedStatuses) {
    backend.clock.advance(1000);
    await setStatus(response, status, users.employer);
  }

  const notifications = db.collection(`users/${users.worker.id}/notifications`);
  const { docs } = await notifications.orderBy('createdAt').get();
  expect(docs.map((snapshot) => snapshot.get('params').status)).toEqual(expectedStatuses);
});

it('marks a response viewed without a notification', async () => {
  const response = await createResponse(vacancy, users.worker);

  await setStatus(response, 'viewed', users.employer);

  expect(await readStatus(response)).toBe('viewed');
  expect((await db.collection(`users/${users.worker.id}/notifications`).get()).size).toBe(0);
});

it('keeps a decision when viewed arrives after it', async () => {
  const response = await createResponse(vacancy, users.worker, { status: 'shortlisted' });
  await setStatus(response, 'viewed', users.employer);
  expect(await readStatus(response)).toBe('shortlisted');
});

it.each([
  ['worker', 'withdrawn', { status: 'invited' }, 'invalid_transition'],
  ['employer', 'declined', { status: 'shortlisted', hired: true }, 'invalid_transition'],
  ['employer', 'shortlisted', { status: 'withdrawn' }, 'invalid_transition'],
  ['worker', 'shortlisted', {}, 'not_found'],
  ['employer', 'withdrawn', {}, 'not_found'],
  ['employer', 'invited', {}, 'invalid_input'],
])('refuses the %s setting %s on %j', async (role, status, fields, code) => {
  const response = await createResponse(vacancy, users.worker, fields);
  await expect(setStatus(response, status, users[role])).rejects.toMatchObject({
    details: { code },
  });
});

it('refuses another employer', async () => {
  const response = await createResponse(vacancy, users.worker);
  await expect(setStatus(response, 'declined', await createEmployer())).rejects.toMatchObject({
    details: { code: 'not_found' },
  });
});
