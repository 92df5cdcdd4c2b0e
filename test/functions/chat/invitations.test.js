import { DAY_MS, ERROR_CODE, INVITATION_STATUS, RESPONSE_STATUS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { ACCEPTED, CANCELLED, DECLINED, PENDING } = INVITATION_STATUS;
const INVITE_AT_MS = Date.parse('2030-03-01T05:00:00Z');

const backend = setUpBackend();
const { callFunction, clock, createEmployer, createResponse, createVacancy, db } = backend;

let employer;
let worker;
let conversationId;

beforeEach(async () => {
  clock.set(INVITE_AT_MS - 2 * DAY_MS);
  [employer, worker] = await Promise.all([createEmployer(), backend.createWorker()]);
  conversationId = `${employer.id}_${worker.id}`;
});

function sendInvitation(fields) {
  const defaults = { clientId: 'first', cityId: 'almaty', date: '2030-03-01', time: '10:00' };
  const input = { ...defaults, workerId: worker.id, place: 'Кофейня', ...fields };
  return callFunction('sendInvitation', input, employer);
}

function setStatus(status, caller) {
  return callFunction(
    'setInvitationStatus',
    { conversationId, messageId: 'first', status },
    caller,
  );
}

async function readCollection(path) {
  return (await db.collection(path).get()).docs.map((snapshot) => snapshot.data());
}

function readMessages() {
  return readCollection(`conversations/${conversationId}/messages`);
}

function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ details: { code } });
}

describe('sendInvitation', () => {
  test("starts the conversation and stores the city's time as an instant", async () => {
    expect(await sendInvitation()).toEqual({ conversationId });

    const [invitation] = await readMessages();
    expect(invitation).toMatchObject({ inviteStatus: PENDING, invitePlace: 'Кофейня' });
    expect(invitation.inviteAt.toMillis()).toBe(INVITE_AT_MS);
  });

  test('a repeated clientId stores one message and one notification', async () => {
    await Promise.all([sendInvitation(), sendInvitation()]);

    expect(await readMessages()).toHaveLength(1);
    expect(await readCollection(`users/${worker.id}/notifications`)).toHaveLength(1);
  });

  test('refuses a past time and starts no conversation', async () => {
    clock.set(INVITE_AT_MS);

    await expectRefusal(sendInvitation(), ERROR_CODE.INVITATION_IN_PAST);
    expect(await readCollection('conversations')).toEqual([]);
  });

  test.each([{ time: '24:00' }, { date: '2030-02-30' }, { date: '2031-03-01' }, { place: ' ' }])(
    'refuses %j',
    (fields) => expectRefusal(sendInvitation(fields), ERROR_CODE.INVALID_INPUT),
  );

  test.each([
    [RESPONSE_STATUS.SENT, RESPONSE_STATUS.INVITED],
    [RESPONSE_STATUS.WITHDRAWN, RESPONSE_STATUS.WITHDRAWN],
  ])('a %s response becomes %s', async (status, expectedStatus) => {
    const vacancy = await createVacancy(employer);
    await createResponse(vacancy, worker, { status });

    await sendInvitation({ vacancyId: vacancy.id });

    expect(await readCollection('responses')).toMatchObject([{ status: expectedStatus }]);
  });

  test('refuses the 31st invitation of a day', async () => {
    for (let index = 0; index < 30; index += 1) await sendInvitation({ clientId: `id${index}` });

    await expectRefusal(sendInvitation(), ERROR_CODE.RATE_LIMITED);
  });
});

describe('setInvitationStatus', () => {
  beforeEach(() => sendInvitation());

  test('accepting twice records one interview and notifies the employer once', async () => {
    await setStatus(ACCEPTED, worker);
    await setStatus(ACCEPTED, worker);

    expect(await readMessages()).toMatchObject([{ inviteStatus: ACCEPTED }]);
    expect(await readCollection('interviews')).toMatchObject([
      { conversationId, participantIds: [employer.id, worker.id], inviteCityId: 'almaty' },
    ]);
    expect(await readCollection(`users/${employer.id}/notifications`)).toHaveLength(1);
  });

  test('cancelling removes the interview', async () => {
    await setStatus(ACCEPTED, worker);

    await setStatus(CANCELLED, employer);

    expect(await readCollection('interviews')).toEqual([]);
  });

  test('a concurrent acceptance and cancellation end with no interview', async () => {
    await Promise.allSettled([setStatus(ACCEPTED, worker), setStatus(CANCELLED, employer)]);

    expect(await readMessages()).toMatchObject([{ inviteStatus: CANCELLED }]);
    expect(await readCollection('interviews')).toEqual([]);
  });

  test.each([ACCEPTED, DECLINED])('the employer cannot set %s', (status) =>
    expectRefusal(setStatus(status, employer), ERROR_CODE.FORBIDDEN),
  );

  test('the worker cannot cancel', () =>
    expectRefusal(setStatus(CANCELLED, worker), ERROR_CODE.FORBIDDEN));

  test('refuses an outsider', async () => {
    await expectRefusal(setStatus(ACCEPTED, await backend.createWorker()), ERROR_CODE.NOT_FOUND);
  });

  test('a cancelled invitation cannot be accepted', async () => {
    await setStatus(CANCELLED, employer);

    await expectRefusal(setStatus(ACCEPTED, worker), ERROR_CODE.INVALID_TRANSITION);
  });

  test('an invitation cannot be accepted at its time', async () => {
    clock.set(INVITE_AT_MS);

    await expectRefusal(setStatus(ACCEPTED, worker), ERROR_CODE.INVITATION_IN_PAST);
  });

  test('a worker who has blocked the employer can decline but not accept', async () => {
    await db.doc(`users/${worker.id}/lists/blockedUsers`).set({ userIds: [employer.id] });

    await expectRefusal(setStatus(ACCEPTED, worker), ERROR_CODE.USER_UNAVAILABLE);
    await setStatus(DECLINED, worker);

    expect(await readMessages()).toMatchObject([{ inviteStatus: DECLINED }]);
  });
});
