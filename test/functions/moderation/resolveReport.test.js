import { setUpBackend } from '@podmoga/test/support/backend.js';
import { buildHidden, createModerationSteps, VISIBLE } from './support.js';

const backend = setUpBackend();
const { createEmployer, createModerator, createVacancy, createWorker, readDocument } = backend;
const steps = createModerationSteps(backend);
const { readCollection, createWorkers, sendReport, reportVacancy, readOnlyCase, sendDecision } =
  steps;

let employer;
let moderator;
let reporters;
let vacancy;

beforeEach(async () => {
  employer = await createEmployer();
  moderator = await createModerator();
  reporters = await createWorkers(3);
  vacancy = await createVacancy(employer);
});

const readVacancyVisibility = () => steps.readVisibility(`vacancies/${vacancy.id}`);

async function decideCase(decision) {
  await sendDecision(await readOnlyCase(), decision, moderator);
}

it('hides the target, notifies its owner and records the action', async () => {
  await reportVacancy(vacancy, [reporters[0]]);

  await decideCase('hide');

  expect(await readVacancyVisibility()).toEqual(buildHidden('moderator'));
  expect(await readCollection(`users/${employer.id}/notifications`)).toHaveLength(1);
  expect(await readCollection('auditLog')).toMatchObject([
    { action: 'hide_content', moderatorId: moderator.id, targetPath: `vacancies/${vacancy.id}` },
  ]);
});

it('restores auto-hidden content and resolves all of its reports', async () => {
  await reportVacancy(vacancy, reporters);

  await decideCase('restore');

  expect(await readVacancyVisibility()).toEqual(VISIBLE);
  const statuses = (await readCollection('reports')).map(({ status }) => status);
  expect(statuses).toEqual(['resolved', 'resolved', 'resolved']);
});

it('reverses an earlier decision to hide', async () => {
  await reportVacancy(vacancy, reporters);
  await decideCase('hide');

  await decideCase('restore');

  expect(await readVacancyVisibility()).toEqual(VISIBLE);
});

describe('after a restore', () => {
  beforeEach(async () => {
    await reportVacancy(vacancy, reporters);
    await decideCase('restore');
  });

  it('reopens the case for a new report without counting the old ones', async () => {
    const reporter = await createWorker();

    await reportVacancy(vacancy, [reporter]);

    expect(await readOnlyCase()).toMatchObject({ status: 'open', reporterIds: [reporter.id] });
    expect(await readVacancyVisibility()).toEqual(VISIBLE);
  });

  it('keeps unchanged content visible when the same users report it again', async () => {
    await reportVacancy(vacancy, reporters);

    expect(await readVacancyVisibility()).toEqual(VISIBLE);
  });

  it('hides edited content when the same users report it again', async () => {
    await backend.db.doc(`vacancies/${vacancy.id}`).update({ title: 'Няня за взнос' });

    await reportVacancy(vacancy, reporters);

    expect(await readVacancyVisibility()).toEqual(buildHidden('reports'));
  });

  it('hides the content again for three other reporters', async () => {
    await reportVacancy(vacancy, await createWorkers(3));

    expect(await readVacancyVisibility()).toEqual(buildHidden('reports'));
  });
});

it("keeps a blocked owner's content hidden after a restore", async () => {
  await reportVacancy(vacancy, reporters);
  await backend.callFunction('setUserBlocked', { userId: employer.id, blocked: true }, moderator);

  await decideCase('restore');

  expect(await readVacancyVisibility()).toEqual(buildHidden('blocked'));
});

it('resolves a case whose target was deleted', async () => {
  await reportVacancy(vacancy, [reporters[0]]);
  await backend.db.doc(`vacancies/${vacancy.id}`).delete();

  await decideCase('hide');

  expect(await readOnlyCase()).toMatchObject({ status: 'resolved' });
  expect(await readDocument(`vacancies/${vacancy.id}`)).toBeNull();
});

it("removes a hidden message's text from the conversation list", async () => {
  const conversation = await backend.createConversation(employer, reporters[0]);
  const [message] = conversation.messages;
  const conversationPath = `conversations/${conversation.id}`;
  const target = { targetType: 'message', targetId: message.id, conversationId: conversation.id };
  await sendReport(target, reporters[0]);

  await decideCase('hide');
  await backend.runTrigger('publishMessageChange', `${conversationPath}/messages/${message.id}`, {
    before: message,
  });

  expect((await readDocument(conversationPath)).lastMessage.text).toBe('');
});

it('accepts one of two concurrent decisions', async () => {
  await reportVacancy(vacancy, [reporters[0]]);
  const moderationCase = await readOnlyCase();
  const otherModerator = await createModerator();

  const results = await Promise.allSettled([
    sendDecision(moderationCase, 'hide', moderator),
    sendDecision(moderationCase, 'restore', otherModerator),
  ]);

  const errorCodes = results.map(({ reason }) => reason?.details.code).filter(Boolean);
  expect(errorCodes).toEqual(['already_decided']);
  expect(await readCollection('auditLog')).toHaveLength(1);
});

it.each([
  ['their own vacancy', async () => reportVacancy(await createVacancy(moderator), [reporters[0]])],
  ['their own report', () => reportVacancy(vacancy, [moderator])],
  [
    'a review of their work',
    async () => {
      const review = await backend.createReview(employer, moderator);
      await sendReport({ targetType: 'review', targetId: review.id }, reporters[0]);
    },
  ],
])('refuses a moderator a case about %s', async (_name, openCase) => {
  await openCase();

  await expect(decideCase('hide')).rejects.toMatchObject({ details: { code: 'own_case' } });
});

it('refuses a caller who is not a moderator', async () => {
  await reportVacancy(vacancy, reporters);

  const call = sendDecision(await readOnlyCase(), 'restore', await createEmployer());

  await expect(call).rejects.toMatchObject({ details: { code: 'role_required' } });
});
