import { NOTIFICATION_KIND } from '@podmoga/domain';
import { notifyUser } from '@podmoga/functions/features/notifications/notifyUser.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { context, createEmployer, createWorker, db, pushGateway, readDocument, runTrigger } =
  setUpBackend();

const TARGET = { role: 'employer', screen: 'VacancyResponses', params: { vacancyId: 'vacancy' } };

function registerDevice(user, token, updatedAt = new Date()) {
  return db
    .doc(`deviceTokens/${user.id}_${token}`)
    .set({ userId: user.id, token, platform: 'android', updatedAt });
}

async function createRecipient(fields) {
  const user = await createEmployer(fields);
  await registerDevice(user, 'phone');
  return user;
}

function buildNotification(user, fields) {
  return {
    id: 'event',
    userId: user.id,
    kind: NOTIFICATION_KIND.RESPONSE_CREATED,
    params: { vacancyTitle: 'Няня', text: 'Добрый день' },
    target: TARGET,
    ...fields,
  };
}

function readNotification(user) {
  return readDocument(`users/${user.id}/notifications/event`);
}

describe('notifyUser', () => {
  it('pushes in the language of the recipient, with the name of the actor', async () => {
    const user = await createRecipient({ language: 'en' });
    const actor = await createWorker({ displayName: 'Әлия' });

    await notifyUser(context, buildNotification(user, { actorId: actor.id }));

    const target = JSON.stringify({ ...TARGET, userId: user.id });
    expect(pushGateway.sent).toEqual([
      { token: 'phone', payload: { title: 'New response', body: 'Әлия · Няня', data: { target } } },
    ]);
  });

  it.each([NOTIFICATION_KIND.RESPONSE_CREATED, NOTIFICATION_KIND.MESSAGE])(
    'pushes a replayed %s once',
    async (kind) => {
      const notification = buildNotification(await createRecipient(), { kind });

      await Promise.all([notifyUser(context, notification), notifyUser(context, notification)]);

      expect(pushGateway.sent).toHaveLength(1);
    },
  );

  it('keeps a chat message out of the notification list', async () => {
    const user = await createRecipient();

    await notifyUser(context, buildNotification(user, { kind: NOTIFICATION_KIND.MESSAGE }));

    expect(await readNotification(user)).toBeNull();
  });

  it('lists but does not push a kind that the user turned off', async () => {
    const user = await createRecipient({ notificationSettings: { responses: false } });

    await notifyUser(context, buildNotification(user));

    expect(pushGateway.sent).toEqual([]);
    expect(await readNotification(user)).toMatchObject({ read: false });
  });

  it.each([{ deleting: true }, { blocked: true }])(
    'stores nothing for a user with %j',
    async (fields) => {
      const user = await createRecipient(fields);

      await notifyUser(context, buildNotification(user));

      expect(await readNotification(user)).toBeNull();
    },
  );

  it.each([
    [NOTIFICATION_KIND.RESPONSE_STATUS_CHANGED, 0],
    [NOTIFICATION_KIND.HIRED, 0],
    [NOTIFICATION_KIND.VACANCY_CLOSED, 0],
    [NOTIFICATION_KIND.REVIEW_CREATED, 1],
    [NOTIFICATION_KIND.INVITATION_STATUS_CHANGED, 1],
  ])('pushes a %s of an actor on the block list %i times', async (kind, expectedCount) => {
    const [user, actor] = await Promise.all([createRecipient(), createWorker()]);
    await db.doc(`users/${user.id}/lists/blockedUsers`).set({ userIds: [actor.id] });
    const params = { vacancyTitle: 'Няня', status: 'declined' };

    await notifyUser(context, buildNotification(user, { kind, params, actorId: actor.id }));

    expect(pushGateway.sent).toHaveLength(expectedCount);
  });

  it('stores nothing from an actor whom a moderator blocked', async () => {
    const [user, actor] = await Promise.all([createRecipient(), createWorker({ blocked: true })]);

    await notifyUser(context, buildNotification(user, { actorId: actor.id }));

    expect(await readNotification(user)).toBeNull();
  });

  it('names the platform and the Android channel of the device', async () => {
    const user = await createRecipient();
    const send = jest.fn(async () => ({ delivered: true }));

    await notifyUser({ ...context, pushGateway: { send } }, buildNotification(user));

    expect(send).toHaveBeenCalledWith('phone', expect.anything(), {
      platform: 'android',
      channelId: `${user.id}_phone`,
    });
  });

  it('deletes a token that the gateway rejects', async () => {
    const user = await createRecipient();
    pushGateway.rejectedTokens.add('phone');

    await notifyUser(context, buildNotification(user));

    expect(await readDocument(`deviceTokens/${user.id}_phone`)).toBeNull();
  });

  it('resolves and keeps the list entry when the gateway is down', async () => {
    const user = await createRecipient();
    const failingGateway = { send: () => Promise.reject(new Error('The relay is unavailable')) };

    await notifyUser({ ...context, pushGateway: failingGateway }, buildNotification(user));

    expect(await readNotification(user)).not.toBeNull();
  });
});

describe('releaseDeviceToken', () => {
  it.each(['previous', 'current'])(
    'keeps only the last registration when triggered for the %s account',
    async (triggeredName) => {
      const users = { previous: await createEmployer(), current: await createEmployer() };
      await registerDevice(users.previous, 'phone', new Date('2027-01-01'));
      await registerDevice(users.current, 'phone', new Date('2027-01-02'));

      await runTrigger('releaseDeviceToken', `deviceTokens/${users[triggeredName].id}_phone`);

      const { docs } = await db.collection('deviceTokens').get();
      expect(docs.map((device) => device.get('userId'))).toEqual([users.current.id]);
    },
  );
});
