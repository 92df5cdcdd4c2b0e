import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createModerationSteps } from './support.js';

const backend = setUpBackend();
const { callFunction, createEmployer, createModerator, createWorker, db } = backend;
const { sendReport, readOnlyCase, sendDecision } = createModerationSteps(backend);

async function hideTarget(target, reporter) {
  await sendReport(target, reporter ?? (await createEmployer()));
  await sendDecision(await readOnlyCase(), 'hide', await createModerator());
}

async function getCurrentContent() {
  const { id: caseId } = await readOnlyCase();
  return callFunction('getCurrentContent', { caseId }, await createModerator());
}

it('reports no change for a hidden profile that its owner has not edited', async () => {
  await hideTarget({ targetType: 'profile', targetId: (await createWorker()).id });

  expect(await getCurrentContent()).toMatchObject({ isChanged: false });
});

it('returns the corrected text of a hidden profile', async () => {
  const worker = await createWorker({ profile: { about: 'Звоните в агентство' } });
  await hideTarget({ targetType: 'profile', targetId: worker.id });

  await db.doc(`workerProfiles/${worker.id}`).update({ about: 'Работаю без посредников' });

  expect(await getCurrentContent()).toMatchObject({
    isChanged: true,
    snapshot: { text: expect.stringContaining('Работаю без посредников') },
  });
});

it('returns only the name of a worker who never published their profile', async () => {
  const worker = await createWorker({ profile: { published: false, firstPublishedAt: null } });
  const employer = await createEmployer();
  await backend.createConversation(employer, worker);
  await sendReport({ targetType: 'profile', targetId: worker.id }, employer);

  expect(await getCurrentContent()).toMatchObject({
    isChanged: false,
    snapshot: { title: worker.displayName, text: '', photo: null },
  });
});

it('returns the edited rating of a hidden review', async () => {
  const worker = await createWorker();
  const review = await backend.createReview(await createEmployer(), worker, { rating: 1 });
  await hideTarget({ targetType: 'review', targetId: review.id }, worker);

  await db.doc(`reviews/${review.id}`).update({ rating: 3 });

  expect(await getCurrentContent()).toMatchObject({ isChanged: true, snapshot: { rating: 3 } });
});

it('returns the text of a hidden reply', async () => {
  const fields = { reply: 'Это неправда', replyAt: new Date() };
  const review = await backend.createReview(await createEmployer(), await createWorker(), fields);
  await hideTarget({ targetType: 'reply', targetId: review.id });

  expect(await getCurrentContent()).toMatchObject({
    isChanged: false,
    snapshot: { text: fields.reply },
  });
});

it('returns null for a deleted vacancy', async () => {
  const vacancy = await backend.createVacancy(await createEmployer());
  await hideTarget({ targetType: 'vacancy', targetId: vacancy.id }, await createWorker());

  await db.doc(`vacancies/${vacancy.id}`).delete();

  expect(await getCurrentContent()).toBeNull();
});

it('refuses the case of a message', async () => {
  const worker = await createWorker();
  const { id, messages } = await backend.createConversation(await createEmployer(), worker);
  await sendReport({ targetType: 'message', targetId: messages[0].id, conversationId: id }, worker);

  await expect(getCurrentContent()).rejects.toMatchObject({ details: { code: 'not_found' } });
});
