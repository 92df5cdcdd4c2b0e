import { DAY_MS, ERROR_CODE, getCity, getCityDate } from '@podmoga/domain';
import { updateBlockList } from '@podmoga/mobile/features/blocking/services/blockingService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, createClient, createEmployer, createVacancy, createWorker } = setUpBackend();

const users = {};
let vacancy;

beforeEach(async () => {
  users.employer = await createEmployer({ phone: '+79160000001', showPhone: true });
  users.worker = await createWorker({ phone: '+79160000002', showPhone: true });
  vacancy = await createVacancy(users.employer);
});

/** Tries every callable that reaches the other person; gives each error code, or `null`. */
async function attemptContact({ employer, worker }) {
  const invitation = {
    workerId: worker.id,
    clientId: 'invitation1',
    cityId: 'moscow',
    date: getCityDate(getCity('moscow'), Date.now() + 2 * DAY_MS),
    time: '18:30',
    place: 'Кофейня',
  };
  const errorCodes = [];
  for (const [name, input, caller] of [
    ['createResponse', { vacancyId: vacancy.id, message: 'Здравствуйте!' }, worker],
    ['startConversation', { workerId: worker.id }, employer],
    ['sendInvitation', invitation, employer],
    ['getContactPhone', { userId: worker.id }, employer],
    ['getContactPhone', { userId: employer.id }, worker],
  ]) {
    const [{ reason }] = await Promise.allSettled([callFunction(name, input, caller)]);
    errorCodes.push(reason ? reason.details.code : null);
  }
  return errorCodes;
}

describe.each([
  ['employer', 'worker'],
  ['worker', 'employer'],
])('a block by the %s', (blockerRole, blockedRole) => {
  async function setBlocked(isBlocked) {
    const change = { userId: users[blockerRole].id, otherUserId: users[blockedRole].id, isBlocked };
    await updateBlockList(await createClient(users[blockerRole]), change);
  }

  it('stops responses, conversations, invitations and both phone numbers', async () => {
    await setBlocked(true);

    expect(await attemptContact(users)).toEqual(Array(5).fill(ERROR_CODE.USER_UNAVAILABLE));
  });

  it('ends when it is removed', async () => {
    await setBlocked(true);
    await setBlocked(false);

    expect(await attemptContact(users)).toEqual(Array(5).fill(null));
  });
});
