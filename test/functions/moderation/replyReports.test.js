import { setUpBackend } from '@podmoga/test/support/backend.js';
import { createModerationSteps, VISIBLE } from './support.js';

const backend = setUpBackend();
const { createWorkers, readCollection, readOnlyCase, sendDecision, sendReport } =
  createModerationSteps(backend);

let author;
let worker;
let review;

beforeEach(async () => {
  [author, worker] = await Promise.all([backend.createEmployer(), backend.createWorker()]);
  review = await backend.createReview(author, worker, { reply: 'Неправда' });
});

const readReview = () => backend.readDocument(`reviews/${review.id}`);
const reportReply = (reporter) =>
  sendReport({ targetType: 'reply', targetId: review.id }, reporter);

async function autoHideReply() {
  for (const reporter of [author, ...(await createWorkers(2))]) await reportReply(reporter);
}

async function decideCase(decision) {
  await sendDecision(await readOnlyCase(), decision, await backend.createModerator());
}

it("stores the report of the review's author against the worker, with a snapshot", async () => {
  await reportReply(author);

  expect(await readCollection('reports')).toMatchObject([
    { targetOwnerId: worker.id, subjectId: author.id, snapshot: { text: 'Неправда' } },
  ]);
});

it('keeps the case of a reply apart from the case of its review', async () => {
  const [reporter] = await createWorkers(1);

  await reportReply(reporter);
  await sendReport({ targetType: 'review', targetId: review.id }, reporter);

  expect(await readCollection('moderationCases')).toHaveLength(2);
});

it("refuses the worker's own reply", async () => {
  await expect(reportReply(worker)).rejects.toMatchObject({ details: { code: 'forbidden' } });
});

it.each([
  ['a missing reply', { reply: null }],
  ['a hidden reply', { replyHiddenReasons: ['moderator'] }],
  ["the reply to another author's hidden review", { hidden: true }],
])('refuses %s', async (_name, fields) => {
  await backend.db.doc(`reviews/${review.id}`).update(fields);

  const call = reportReply(await backend.createEmployer());

  await expect(call).rejects.toMatchObject({ details: { code: 'not_found' } });
});

it('hides only the reply at the third reporter and notifies the worker', async () => {
  await autoHideReply();

  expect(await readReview()).toMatchObject({ ...VISIBLE, replyHiddenReasons: ['reports'] });
  expect(await readCollection(`users/${worker.id}/notifications`)).toMatchObject([
    { kind: 'content_hidden', params: { targetType: 'reply' } },
  ]);
});

it.each([
  ['hide', ['moderator']],
  ['restore', []],
])('applies the decision %s to the reply alone', async (decision, replyHiddenReasons) => {
  await autoHideReply();

  await decideCase(decision);

  expect(await readReview()).toMatchObject({ ...VISIBLE, replyHiddenReasons });
});

it("removes a hidden reply's text from the public document", async () => {
  await autoHideReply();

  expect(JSON.stringify(await readReview())).not.toContain('Неправда');
});

it('brings the text back when a reply is restored after a decision to hide it', async () => {
  await autoHideReply();
  await decideCase('hide');

  await decideCase('restore');

  expect((await readReview()).reply).toBe('Неправда');
});

it('refuses an edit of a hidden reply', async () => {
  await autoHideReply();

  const call = backend.callFunction(
    'updateReviewReply',
    { reviewId: review.id, text: 'Снова' },
    worker,
  );

  await expect(call).rejects.toMatchObject({ details: { code: 'content_hidden' } });
});
