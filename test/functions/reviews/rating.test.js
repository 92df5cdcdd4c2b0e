import { setUpBackend } from '@podmoga/test/support/backend.js';

const { createReview, createWorker, db, readDocument, runTrigger } = setUpBackend();

let worker;

beforeEach(async () => {
  worker = await createWorker();
});

const readProfile = () => readDocument(`workerProfiles/${worker.id}`);
const runRatingTrigger = (review, before) =>
  runTrigger('recomputeWorkerRating', `reviews/${review.id}`, { before });

async function postReview(authorId, rating) {
  const review = await createReview({ id: authorId }, worker, { rating });
  await runRatingTrigger(review);
  return review;
}

async function changeReview(review, fields) {
  const before = await readDocument(`reviews/${review.id}`);
  await db.doc(`reviews/${review.id}`).update(fields);
  await runRatingTrigger(review, before);
}

it('gives the exact average and distribution of 50 concurrent reviews', async () => {
  const ratings = [
    [1, 3],
    [2, 4],
    [3, 6],
    [4, 14],
    [5, 23],
  ].flatMap(([rating, count]) => Array(count).fill(rating));

  await Promise.all(ratings.map((rating, index) => postReview(`author${index}`, rating)));

  expect(await readProfile()).toMatchObject({
    ratingAvg: 200 / 50,
    ratingCount: 50,
    ratingDistribution: [3, 4, 6, 14, 23],
  });
});

it('follows an edited rating', async () => {
  await postReview('first', 5);
  const review = await postReview('second', 5);

  await changeReview(review, { rating: 2 });

  expect(await readProfile()).toMatchObject({ ratingAvg: 3.5, ratingCount: 2 });
});

it('excludes a review while it is hidden', async () => {
  await postReview('first', 5);
  const review = await postReview('second', 1);

  await changeReview(review, { hidden: true });
  expect(await readProfile()).toMatchObject({ ratingAvg: 5, ratingCount: 1 });

  await changeReview(review, { hidden: false });
  expect(await readProfile()).toMatchObject({ ratingAvg: 3, ratingCount: 2 });
});

it('returns to 0 when the only review is hidden', async () => {
  await changeReview(await postReview('first', 4), { hidden: true });

  expect(await readProfile()).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
});

it('writes nothing when an event is replayed', async () => {
  const review = await postReview('first', 4);
  const reference = db.doc(`workerProfiles/${worker.id}`);
  const { updateTime } = await reference.get();

  await runRatingTrigger(review);

  expect((await reference.get()).updateTime).toEqual(updateTime);
});

it('does not recreate a deleted profile', async () => {
  await db.doc(`workerProfiles/${worker.id}`).delete();

  await postReview('first', 4);

  expect(await readProfile()).toBeNull();
});
