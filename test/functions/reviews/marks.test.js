import { NOTIFICATION_KIND } from '@podmoga/domain';
import { setUpBackend } from '@podmoga/test/support/backend.js';

const backend = setUpBackend();
const { createEmployer, createResponse, createReview, createVacancy, createWorker } = backend;
const { db, readDocument, runTrigger } = backend;

const INTERVIEW_PATH = 'interviews/interview1';

let employer;
let worker;

beforeEach(async () => {
  [employer, worker] = await Promise.all([createEmployer(), createWorker()]);
});

const getReviewPath = () => `reviews/${worker.id}_${employer.id}`;

async function postReview() {
  await createReview(employer, worker, { rating: 4 });
  await runTrigger('processNewReview', getReviewPath());
}

async function acceptInterview({ id: employerId } = employer) {
  await db.doc(INTERVIEW_PATH).set({ employerId, workerId: worker.id });
  await runTrigger('markReviewOnInterview', INTERVIEW_PATH);
}

async function cancelInterview() {
  const before = await readDocument(INTERVIEW_PATH);
  await db.doc(INTERVIEW_PATH).delete();
  await runTrigger('markReviewOnInterview', INTERVIEW_PATH, { before });
}

async function hireWorker(hiringEmployer = employer) {
  const vacancy = await createVacancy(hiringEmployer);
  const before = await createResponse(vacancy, worker);
  const input = { vacancyId: vacancy.id, status: 'closed', hiredWorkerId: worker.id };
  await backend.callFunction('setVacancyStatus', input, hiringEmployer);
  await runTrigger('markReviewOnHire', `responses/${before.id}`, { before });
}

describe.each([
  ['an accepted interview', acceptInterview, { hadInterview: true, wasHired: false }],
  ['a hire', hireWorker, { hadInterview: false, wasHired: true }],
])('%s', (_name, causeEvent, expectedMarks) => {
  it('marks a later review', async () => {
    await causeEvent();
    await postReview();

    expect(await readDocument(getReviewPath())).toMatchObject(expectedMarks);
  });

  it('marks an earlier review', async () => {
    await postReview();
    await causeEvent();

    expect(await readDocument(getReviewPath())).toMatchObject(expectedMarks);
  });

  it('of another employer leaves the review unmarked', async () => {
    await causeEvent(await createEmployer());
    await postReview();

    const review = await readDocument(getReviewPath());
    expect(review).toMatchObject({ hadInterview: false, wasHired: false });
  });

  it('creates no review', async () => {
    await causeEvent();

    expect(await readDocument(getReviewPath())).toBeNull();
  });
});

it('does not mark a review for a response without a hire', async () => {
  await createResponse(await createVacancy(employer), worker, { status: 'shortlisted' });

  await postReview();

  expect((await readDocument(getReviewPath())).wasHired).toBe(false);
});

it('removes the mark when the interview is cancelled', async () => {
  await acceptInterview();
  await postReview();

  await cancelInterview();

  expect((await readDocument(getReviewPath())).hadInterview).toBe(false);
});

it('keeps the mark when the deletion of the author removes the interview', async () => {
  await acceptInterview();
  await postReview();
  await backend.callFunction('deleteAccount', {}, employer);

  await cancelInterview();

  expect((await readDocument(getReviewPath())).hadInterview).toBe(true);
});

it('notifies the worker of a new review once, also after a replay', async () => {
  await postReview();
  await runTrigger('processNewReview', getReviewPath());

  const { docs } = await db.collection(`users/${worker.id}/notifications`).get();
  expect(docs.map((snapshot) => snapshot.data())).toMatchObject([
    { kind: NOTIFICATION_KIND.REVIEW_CREATED, actorId: employer.id, params: { rating: 4 } },
  ]);
});
