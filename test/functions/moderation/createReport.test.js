import { DAY_MS } from '@podmoga/domain';
import { storeProfilePhoto } from '@podmoga/test/e2e/support/profilePhoto.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';
import { buildHidden, createModerationSteps, VISIBLE } from './support.js';

const backend = setUpBackend();
const { clock, createConversation, createEmployer, createVacancy, createWorker } = backend;
const { readCollection, createWorkers, sendReport, reportVacancy, readOnlyCase, readVisibility } =
  createModerationSteps(backend);

const NOT_FOUND = { details: { code: 'not_found' } };

let employer;
let worker;

beforeEach(async () => {
  employer = await createEmployer({ displayName: 'Елена' });
  worker = await createWorker({ displayName: 'Марина', profile: { about: 'Няня с опытом' } });
});

async function createMessageTarget(text) {
  const { id, messages } = await createConversation(employer, worker, { messages: [{ text }] });
  return { targetType: 'message', targetId: messages[0].id, conversationId: id };
}

describe('snapshot', () => {
  it('keeps the text of a vacancy after its owner edits it', async () => {
    const vacancy = await createVacancy(employer, { title: 'Няня за взнос' });

    await reportVacancy(vacancy, [worker]);
    await backend.db.doc(`vacancies/${vacancy.id}`).update({ title: 'Няня' });

    expect(await readCollection('reports')).toMatchObject([
      {
        reporterId: worker.id,
        targetOwnerId: employer.id,
        status: 'open',
        snapshot: { title: 'Няня за взнос', text: vacancy.description },
      },
    ]);
  });

  it('holds the name, text and photo of a profile', async () => {
    await storeProfilePhoto(backend.db, worker.profile);
    const { thumbnail } = await backend.readDocument(`images/${worker.profile.photoUrl}`);

    await sendReport({ targetType: 'profile', targetId: worker.id }, employer);

    const [{ snapshot }] = await readCollection('reports');
    expect(snapshot).toMatchObject({
      title: 'Марина',
      text: expect.stringContaining('Няня с опытом'),
      photo: thumbnail.toString('base64'),
    });
  });

  it('holds the rating and reply of a review, and the id of the reviewed worker', async () => {
    const review = await backend.createReview(employer, worker, { rating: 1, reply: 'Неправда' });

    await sendReport({ targetType: 'review', targetId: review.id }, worker);

    expect(await readCollection('reports')).toMatchObject([
      { subjectId: worker.id, snapshot: { text: review.text, rating: 1, reply: 'Неправда' } },
    ]);
  });

  it('holds the text of a message', async () => {
    await sendReport(await createMessageTarget('Назовите код из смс'), worker);

    expect(await readCollection('reports')).toMatchObject([
      { targetOwnerId: employer.id, snapshot: { text: 'Назовите код из смс' } },
    ]);
  });
});

describe('access', () => {
  it("refuses the reporter's own content", async () => {
    await expect(reportVacancy(await createVacancy(employer), [employer])).rejects.toMatchObject({
      details: { code: 'forbidden' },
    });
  });

  it.each([
    ['a draft', { status: 'draft' }],
    ['a hidden vacancy', buildHidden('moderator')],
  ])('refuses %s', async (_name, fields) => {
    const vacancy = await createVacancy(employer, fields);

    await expect(reportVacancy(vacancy, [worker])).rejects.toMatchObject(NOT_FOUND);
  });

  it('accepts a closed vacancy from a worker who responded to it', async () => {
    const vacancy = await createVacancy(employer, { status: 'closed' });
    await backend.createResponse(vacancy, worker);

    await reportVacancy(vacancy, [worker]);

    expect(await readOnlyCase()).toMatchObject({ targetId: vacancy.id });
  });

  it("refuses a message of someone else's conversation", async () => {
    const target = await createMessageTarget('Добрый день');

    await expect(sendReport(target, await createWorker())).rejects.toMatchObject(NOT_FOUND);
  });

  it('accepts a person without a profile only from someone in a chat with them', async () => {
    const target = { targetType: 'profile', targetId: employer.id };
    await expect(sendReport(target, worker)).rejects.toMatchObject(NOT_FOUND);
    await createConversation(employer, worker);

    await sendReport(target, worker);

    expect(await readOnlyCase()).toMatchObject({ excerpt: 'Елена', canHide: false });
  });

  it.each([
    ['a reason of another target type', { reason: 'personal_data' }],
    ['the reason other without a comment', { reason: 'other', comment: '  ' }],
    ['a comment of 501 characters', { comment: 'а'.repeat(501) }],
    ['a message without its conversation', { targetType: 'message' }],
  ])('refuses %s', async (_name, change) => {
    const call = sendReport({ targetType: 'profile', targetId: worker.id, ...change }, employer);

    await expect(call).rejects.toMatchObject({ details: { code: 'invalid_input' } });
  });

  it('refuses a second open report from one reporter', async () => {
    const vacancy = await createVacancy(employer);

    await expect(reportVacancy(vacancy, [worker, worker])).rejects.toMatchObject({
      details: { code: 'already_reported' },
    });
    expect(await readCollection('reports')).toHaveLength(1);
  });

  it('refuses the eleventh report of a day, and accepts it a day later', async () => {
    for (let index = 0; index < 10; index += 1) {
      await reportVacancy(await createVacancy(employer), [worker]);
    }
    const vacancy = await createVacancy(employer);

    await expect(reportVacancy(vacancy, [worker])).rejects.toMatchObject({
      details: { code: 'rate_limited' },
    });
    clock.advance(DAY_MS);
    await reportVacancy(vacancy, [worker]);
    expect(await readCollection('reports')).toHaveLength(11);
  });
});

describe('auto-hide', () => {
  it('hides at the third reporter, and not at the second', async () => {
    const vacancy = await createVacancy(employer);

    await reportVacancy(vacancy, await createWorkers(2));
    expect(await readVisibility(`vacancies/${vacancy.id}`)).toEqual(VISIBLE);
    await reportVacancy(vacancy, [worker]);
    expect(await readVisibility(`vacancies/${vacancy.id}`)).toEqual(buildHidden('reports'));
  });

  it.each([{ deleting: true }, { blocked: true }, null])(
    'does not count a reporter whose account has become %j',
    async (fields) => {
      const vacancy = await createVacancy(employer);
      const [first, second, third] = await createWorkers(3);
      await reportVacancy(vacancy, [first]);
      const reference = backend.db.doc(`users/${first.id}`);
      await (fields ? reference.update(fields) : reference.delete());

      await reportVacancy(vacancy, [second, third]);
      expect(await readVisibility(`vacancies/${vacancy.id}`)).toEqual(VISIBLE);
      await reportVacancy(vacancy, [worker]);
      expect(await readVisibility(`vacancies/${vacancy.id}`)).toEqual(buildHidden('reports'));
    },
  );

  it('hides and notifies once when three reports arrive together', async () => {
    const vacancy = await createVacancy(employer);
    const reporters = await createWorkers(3);

    await Promise.all(reporters.map((reporter) => reportVacancy(vacancy, [reporter])));

    expect(await readVisibility(`vacancies/${vacancy.id}`)).toEqual(buildHidden('reports'));
    expect((await readOnlyCase()).reporterIds).toHaveLength(3);
    expect(await readCollection('auditLog')).toMatchObject([{ action: 'auto_hide_content' }]);
    expect(await readCollection(`users/${employer.id}/notifications`)).toMatchObject([
      { kind: 'content_hidden', actorId: null, params: { targetType: 'vacancy' } },
    ]);
  });

  it('counts concurrent reports from one user once', async () => {
    const vacancy = await createVacancy(employer);

    await Promise.allSettled([1, 2, 3].map(() => reportVacancy(vacancy, [worker])));

    expect(await readCollection('reports')).toHaveLength(1);
    expect(await readVisibility(`vacancies/${vacancy.id}`)).toEqual(VISIBLE);
  });
});
