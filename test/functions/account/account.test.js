import { ERROR_CODE, HOUR_MS } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const backend = setUpBackend();
const { callFunction, clock, createEmployer, createUser, createWorker, db, readDocument } = backend;

describe('setUserRoles', () => {
  const setRoles = (roles, user) => callFunction('setUserRoles', { roles }, user);

  it('creates an empty profile with the worker role', async () => {
    const user = await createUser({ roles: [], displayName: 'Әлия', cityId: 'almaty' });

    await setRoles(['worker'], user);

    expect(await readDocument(`users/${user.id}`)).toMatchObject({ roles: ['worker'] });
    expect(await readDocument(`workerProfiles/${user.id}`)).toMatchObject({
      displayName: 'Әлия',
      currency: 'KZT',
      categories: [],
      published: false,
    });
  });

  it('keeps the profile when a worker adds the employer role', async () => {
    const worker = await createWorker();

    await setRoles(['worker', 'employer'], worker);

    expect(await readDocument(`workerProfiles/${worker.id}`)).toMatchObject({ published: true });
  });

  it('keeps the moderator role', async () => {
    const moderator = await backend.createModerator();

    await setRoles(['employer', 'worker'], moderator);

    const { roles } = await readDocument(`users/${moderator.id}`);
    expect(roles).toEqual(['employer', 'moderator', 'worker']);
  });

  it.each([
    [['employer', 'moderator'], ERROR_CODE.INVALID_INPUT],
    [[], ERROR_CODE.INVALID_INPUT],
    [['worker'], ERROR_CODE.INVALID_TRANSITION],
  ])('refuses to set the roles of an employer to %j', async (roles, code) => {
    const call = setRoles(roles, await createEmployer());

    await expect(call).rejects.toMatchObject({ details: { code } });
  });

  it('refuses a user without a city', async () => {
    const call = setRoles(['worker'], await createUser({ roles: [], cityId: null }));

    await expect(call).rejects.toMatchObject({ details: { params: { field: 'cityId' } } });
  });
});

describe('recordActivity', () => {
  it("stores the date in the user's city", async () => {
    const worker = await createWorker({ cityId: 'almaty' });
    clock.set('2030-03-01T20:00:00Z');

    await callFunction('recordActivity', {}, worker);

    const expectedFields = { lastActiveDate: '2030-03-02' };
    expect(await readDocument(`publicUsers/${worker.id}`)).toMatchObject(expectedFields);
    expect(await readDocument(`workerProfiles/${worker.id}`)).toMatchObject(expectedFields);
  });

  it('writes once a day', async () => {
    const employer = await createEmployer();
    const readUpdateTime = async () =>
      (await db.doc(`publicUsers/${employer.id}`).get()).updateTime;
    clock.set('2030-03-01T08:00:00Z');
    await callFunction('recordActivity', {}, employer);
    const firstUpdateTime = await readUpdateTime();

    clock.advance(HOUR_MS);
    await callFunction('recordActivity', {}, employer);

    expect(await readUpdateTime()).toEqual(firstUpdateTime);
  });
});
