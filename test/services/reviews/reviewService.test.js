import { DAY_MS, ERROR_CODE, MINUTE_MS } from '@podmoga/domain';
import {
  readReviewPage,
  saveReview,
} from '@podmoga/mobile/features/reviews/services/reviewService.js';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const {
  createClient,
  createConversation,
  createEmployer,
  createReview,
  createWorker,
  readDocument,
} = setUpBackend();

const TEXT = 'Очень довольны, рекомендуем всем.';

let employer;
let worker;
let firebase;

beforeEach(async () => {
  [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
  firebase = await createClient(employer);
});

const saveRating = (rating) =>
  saveReview(firebase, { workerId: worker.id, authorId: employer.id, rating, text: TEXT });
const readReview = () => readDocument(`reviews/${worker.id}_${employer.id}`);
const createAgedReview = (author, ageMs, fields) =>
  createReview(author, worker, { now: new Date(Date.now() - ageMs), ...fields });

describe('saveReview', () => {
  it('creates a review after a message', async () => {
    await createConversation(employer, worker);

    await saveRating(4);

    expect(await readReview()).toMatchObject({ rating: 4, text: TEXT, reply: null });
  });

  it('is refused in a conversation without a message', async () => {
    await createConversation(employer, worker, { messages: [] });

    await expect(saveRating(4)).rejects.toMatchObject({ code: ERROR_CODE.FORBIDDEN });
  });

  it('turns a retry into an edit that keeps createdAt', async () => {
    await createConversation(employer, worker);
    await saveRating(4);
    const { createdAt } = await readReview();

    await saveRating(3);

    expect(await readReview()).toMatchObject({ rating: 3, createdAt });
  });

  it('edits a review shortly before 7 days and keeps its reply', async () => {
    await createAgedReview(employer, 7 * DAY_MS - 5 * MINUTE_MS, { reply: 'Спасибо!' });

    await saveRating(2);

    expect(await readReview()).toMatchObject({ rating: 2, reply: 'Спасибо!' });
  });

  it('reports the closed edit window after 7 days', async () => {
    await createAgedReview(employer, 7 * DAY_MS + 1000);

    await expect(saveRating(2)).rejects.toMatchObject({ code: ERROR_CODE.EDIT_WINDOW_CLOSED });
  });
});

it('pages through the visible reviews, newest first', async () => {
  const authorIds = Array.from({ length: 25 }, (_, index) => `author${index}`);
  await Promise.all(authorIds.map((id, index) => createAgedReview({ id }, index * DAY_MS)));
  await createAgedReview({ id: 'hiddenAuthor' }, 0, { hidden: true });

  const firstPage = await readReviewPage(firebase, { workerId: worker.id });
  const cursor = firstPage.nextCursor;
  const lastPage = await readReviewPage(firebase, { workerId: worker.id, cursor });

  const reviews = [...firstPage.items, ...lastPage.items];
  expect(reviews.map(({ authorId }) => authorId)).toEqual(authorIds);
  expect(lastPage.nextCursor).toBeNull();
});
