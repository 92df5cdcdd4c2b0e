import { DAY_MS, getCity, getCityDate } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { buildHidden, createModerationSteps, VISIBLE } from './support.js';

const backend = setUpBackend();
const { callFunction, createModerator, createVacancy, createWorker, runTrigger } = backend;
const { readCollection, readVisibility } = createModerationSteps(backend);

let moderator;
let user;
let contentPaths;

beforeEach(async () => {
  moderator = await createModerator();
  user = await createWorker({ roles: ['worker', 'employer'] });
  const vacancy = await createVacancy(user);
  const review = await backend.createReview(user, await createWorker());
  contentPaths = [`workerProfiles/${user.id}`, `vacancies/${vacancy.id}`, `reviews/${review.id}`];
});

const setBlocked = (blocked, caller = moderator) =>
  callFunction('setUserBlocked', { userId: user.id, blocked }, caller);
const readContentVisibility = () => Promise.all(contentPaths.map(readVisibility));

it('hides the profile, vacancies and reviews of a blocked user', async () => {
  await setBlocked(true);

  expect(await readContentVisibility()).toEqual(contentPaths.map(() => buildHidden('blocked')));
});

it('cancels an upcoming interview and tells the other party once', async () => {
  const worker = await createWorker();
  const date = getCityDate(getCity('moscow'), backend.clock.now() + 3 * DAY_MS);
  const invitation = { clientId: 'first', cityId: 'moscow', date, time: '12:00', place: 'Дом' };
  const input = { ...invitation, workerId: worker.id };
  const { conversationId } = await callFunction('sendInvitation', input, user);
  const answer = { conversationId, messageId: 'first', status: 'accepted' };
  await callFunction('setInvitationStatus', answer, worker);

  await setBlocked(true);
  await setBlocked(true);

  expect(await readCollection('interviews')).toEqual([]);
  expect(await readCollection(`conversations/${conversationId}/messages`)).toMatchObject([
    { inviteStatus: 'cancelled' },
  ]);
  const notifications = await readCollection(`users/${worker.id}/notifications`);
  expect(notifications.filter(({ params }) => params.status === 'cancelled')).toHaveLength(1);
});

it('disables the Auth user until unblocked', async () => {
  await setBlocked(true);
  expect((await backend.auth.getUser(user.id)).disabled).toBe(true);

  await setBlocked(false);
  expect((await backend.auth.getUser(user.id)).disabled).toBe(false);
});

it('refuses the calls of a blocked user whose token is still valid', async () => {
  await setBlocked(true);

  await expect(callFunction('recordActivity', {}, user)).rejects.toMatchObject({
    details: { code: 'account_blocked' },
  });
});

it('blocks an account that has no Auth user', async () => {
  await backend.auth.deleteUser(user.id);

  await setBlocked(true);

  expect(await readVisibility(contentPaths[0])).toEqual(buildHidden('blocked'));
});

it('restores after unblocking only what the block alone had hidden', async () => {
  await backend.db.doc(contentPaths[1]).update(buildHidden('moderator'));
  await setBlocked(true);

  await setBlocked(false);

  expect(await readContentVisibility()).toEqual([VISIBLE, buildHidden('moderator'), VISIBLE]);
});

it('finishes an interrupted block over several pages of content', async () => {
  await Promise.all(Array.from({ length: 205 }, () => createVacancy(user)));
  await backend.db.doc(`users/${user.id}`).update({ blocked: true });

  await runTrigger('resumeUserBlock', `users/${user.id}`, { before: { blocked: false } });

  const vacancies = await readCollection('vacancies');
  expect(vacancies.filter(({ hidden }) => hidden)).toHaveLength(206);
});

it('records a repeated block once', async () => {
  await setBlocked(true);
  await setBlocked(true);

  expect(await readCollection('auditLog')).toMatchObject([
    { action: 'block_user', moderatorId: moderator.id, targetUserId: user.id },
  ]);
});

it("refuses a moderator's own account", async () => {
  const call = callFunction('setUserBlocked', { userId: moderator.id, blocked: true }, moderator);

  await expect(call).rejects.toMatchObject({ details: { code: 'own_case' } });
});

it('refuses a caller who is not a moderator', async () => {
  await expect(setBlocked(true, await createWorker())).rejects.toMatchObject({
    details: { code: 'role_required' },
  });
});
