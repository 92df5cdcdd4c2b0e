import { DAY_MS, ERROR_CODE, NOTIFICATION_KIND, REVIEW_REPLY_MAX_LENGTH } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const { callFunction, clock, createEmployer, createReview, createWorker, db, readDocument } =
  setUpBackend();

let employer;
let worker;
let review;

beforeEach(async () => {
  [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  review = await createReview(employer, worker);
});

const createReply = (text) =>
  callFunction('createReviewReply', { reviewId: review.id, text }, worker);
const updateReply = (text) =>
  callFunction('updateReviewReply', { reviewId: review.id, text }, worker);
const readReply = async () => (await readDocument(`reviews/${review.id}`)).reply;
const expectRefusal = (call, code) => expect(call).rejects.toMatchObject({ details: { code } });

async function readAuthorNotificationKinds() {
  const { docs } = await db.collection(`users/${employer.id}/notifications`).get();
  return docs.map((snapshot) => snapshot.get('kind'));
}

describe('createReviewReply', () => {
  it('stores the trimmed text', async () => {
    await createReply('  Спасибо!\n');

    expect(await readReply()).toBe('Спасибо!');
  });

  it('refuses a second reply', async () => {
    await createReply('Спасибо!');

    await expectRefusal(createReply('Ещё раз'), ERROR_CODE.ALREADY_REPLIED);
    expect(await readReply()).toBe('Спасибо!');
  });

  it('accepts exactly one of two concurrent replies', async () => {
    const results = await Promise.allSettled([createReply('Первый'), createReply('Второй')]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('accepts a retry and notifies the author once', async () => {
    await createReply('Спасибо!');
    await createReply('Спасибо!');

    expect(await readAuthorNotificationKinds()).toEqual([NOTIFICATION_KIND.REVIEW_REPLIED]);
  });

  it('stores a reply to an author who has blocked the worker, without a notification', async () => {
    await db.doc(`users/${employer.id}/lists/blockedUsers`).set({ userIds: [worker.id] });

    await createReply('Спасибо!');

    expect(await readReply()).toBe('Спасибо!');
    expect(await readAuthorNotificationKinds()).toEqual([]);
  });

  it('accepts a text of the maximum length', async () => {
    await createReply('я'.repeat(REVIEW_REPLY_MAX_LENGTH));

    expect(await readReply()).toHaveLength(REVIEW_REPLY_MAX_LENGTH);
  });

  it.each([
    ['a blank text', ' \n'],
    ['a text over the maximum length', 'я'.repeat(REVIEW_REPLY_MAX_LENGTH + 1)],
  ])('refuses %s', async (_name, text) => {
    await expectRefusal(createReply(text), ERROR_CODE.INVALID_INPUT);
  });

  it('refuses a reply to a hidden review', async () => {
    await db.doc(`reviews/${review.id}`).update({ hidden: true });

    await expectRefusal(createReply('Спасибо!'), ERROR_CODE.CONTENT_HIDDEN);
  });
});

describe('updateReviewReply', () => {
  it('edits until 1 ms before 7 days after the reply, whatever the age of the review', async () => {
    clock.advance(30 * DAY_MS);
    await createReply('Спасибо!');
    clock.advance(7 * DAY_MS - 1);

    await updateReply('Большое спасибо!');

    expect(await readReply()).toBe('Большое спасибо!');
  });

  it('refuses at 7 days after the reply, even after a recent edit', async () => {
    await createReply('Спасибо!');
    clock.advance(6 * DAY_MS);
    await updateReply('Большое спасибо!');
    clock.advance(DAY_MS);

    await expectRefusal(updateReply('Поздно'), ERROR_CODE.EDIT_WINDOW_CLOSED);
    expect(await readReply()).toBe('Большое спасибо!');
  });

  it('refuses when there is no reply', async () => {
    await expectRefusal(updateReply('Спасибо!'), ERROR_CODE.NOT_FOUND);
  });
});
