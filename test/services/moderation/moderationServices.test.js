import { createPendingVerification, createReports } from '@podmoga/dev-seed/moderationData.js';
import { MINUTE_MS } from '@podmoga/domain';
import { readAuditPage } from '@podmoga/mobile/features/moderation/services/auditService.js';
import {
  decideVerification,
  resolveReport,
} from '@podmoga/mobile/features/moderation/services/decisionService.js';
import {
  countQueueItems,
  findNextQueueItem,
  QUEUE,
  readQueuePage,
} from '@podmoga/mobile/features/moderation/services/queueService.js';
import { readCaseReports } from '@podmoga/mobile/features/moderation/services/reportService.js';
import {
  readUserPage,
  setUserBlocked,
} from '@podmoga/mobile/features/moderation/services/userService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const backend = setUpBackend();
const { createClient, createEmployer, createModerator, createVacancy, createWorker } = backend;

let moderator;
let client;

beforeEach(async () => {
  moderator = await createModerator();
  client = await createClient(moderator);
});

const getIds = (items) => items.map(({ id }) => id);
const subtractMinutes = (minuteCount) => new Date(Date.now() - minuteCount * MINUTE_MS);

async function queueVerification(user, ageMinutes) {
  return createPendingVerification(backend.db, user, { now: subtractMinutes(ageMinutes) });
}

function findNextVerification(item) {
  return findNextQueueItem(client, { queue: QUEUE.VERIFICATIONS, item, moderatorId: moderator.id });
}

it('pages the verification queue oldest first', async () => {
  const expectedItems = await Promise.all(
    Array.from({ length: 22 }, async (_, index) =>
      queueVerification(await createEmployer(), 30 - index),
    ),
  );

  const firstPage = await readQueuePage(client, QUEUE.VERIFICATIONS);
  const secondPage = await readQueuePage(client, QUEUE.VERIFICATIONS, firstPage.nextCursor);

  expect(firstPage.items).toHaveLength(20);
  expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(getIds(expectedItems));
  expect(await countQueueItems(client, QUEUE.VERIFICATIONS)).toBe(22);
});

it("finds the next item, passing over the moderator's own and wrapping to the oldest", async () => {
  await queueVerification(await createEmployer(), 3);
  await queueVerification(moderator, 2);
  await queueVerification(await createEmployer(), 1);
  const [oldest, , newest] = (await readQueuePage(client, QUEUE.VERIFICATIONS)).items;

  expect(await findNextVerification(oldest)).toEqual(newest);
  expect(await findNextVerification(newest)).toEqual(oldest);
});

it('finds no next item after the last decision', async () => {
  await queueVerification(await createEmployer(), 1);
  const [verification] = (await readQueuePage(client, QUEUE.VERIFICATIONS)).items;

  await decideVerification(client, verification, { status: 'verified' });

  expect(await findNextVerification(verification)).toBeNull();
});

it('groups reports by target, and moves the case to the decided list', async () => {
  const vacancy = await createVacancy(await createEmployer());
  const caseId = await createReports(backend.db, { targetType: 'vacancy', targetId: vacancy.id }, [
    { reporter: await createWorker() },
    { reporter: await createWorker() },
  ]);
  const { items: openCases } = await readQueuePage(client, QUEUE.REPORTS);
  expect(getIds(openCases)).toEqual([caseId]);
  expect((await readCaseReports(client, caseId)).items).toHaveLength(2);

  await resolveReport(client, openCases[0], 'hide');

  expect((await readQueuePage(client, QUEUE.REPORTS)).items).toEqual([]);
  expect(getIds((await readQueuePage(client, QUEUE.DECIDED)).items)).toEqual([caseId]);
});

it('lists blocked accounts, and finds any account by its contact', async () => {
  const blockedUser = await createEmployer({ blocked: true });
  const user = await createEmployer({ phone: '+79161234567' });

  expect(getIds((await readUserPage(client, null)).items)).toEqual([blockedUser.id]);
  const { items } = await readUserPage(client, { kind: 'phone', value: '+79161234567' });
  expect(getIds(items)).toEqual([user.id]);
});

it.each(Object.values(QUEUE))('refuses the %s list to other users', async (queue) => {
  const employerClient = await createClient(await createEmployer());

  await expect(readQueuePage(employerClient, queue)).rejects.toMatchObject({ code: 'forbidden' });
});

describe('readAuditPage', () => {
  async function blockUser(user) {
    backend.clock.advance(MINUTE_MS);
    await setUserBlocked(client, { userId: user.id, blocked: true });
  }

  it('lists entries newest first, naming a blocked account and not a deleted one', async () => {
    const [deletedUser, blockedUser] = [await createEmployer(), await createWorker()];
    await blockUser(deletedUser);
    await blockUser(blockedUser);
    await backend.db.doc(`users/${deletedUser.id}`).delete();

    expect((await readAuditPage(client, null)).items).toMatchObject([
      { targetName: blockedUser.displayName, moderatorName: moderator.displayName },
      { targetName: null, targetUserId: deletedUser.id },
    ]);
  });

  it("lists one account's entries with the case of each decision", async () => {
    const employer = await createEmployer();
    const target = { targetType: 'vacancy', targetId: (await createVacancy(employer)).id };
    const caseId = await createReports(backend.db, target, [{ reporter: await createWorker() }]);
    await resolveReport(client, { id: caseId, version: 1 }, 'hide');
    await blockUser(await createWorker());

    expect((await readAuditPage(client, employer.id)).items).toMatchObject([
      { action: 'hide_content', caseId },
    ]);
  });
});
