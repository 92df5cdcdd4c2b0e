import { LIMITS, MINUTE_MS } from '@podmoga/domain';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { isAllowed, setUpRulesEnvironment } from './support/environment.js';

const { getDb, patchDocuments, deleteDocument } = setUpRulesEnvironment();

const REVIEW_PATH = 'reviews/worker_employer';

describe('creating a review', () => {
  function canCreate(caller, fields = {}, path = `reviews/worker_${caller}`) {
    const review = {
      authorId: caller,
      workerId: 'worker',
      rating: 5,
      text: 'я'.repeat(LIMITS.REVIEW_MIN_LENGTH),
      createdAt: serverTimestamp(),
      reply: null,
      replyAt: null,
      hadInterview: false,
      wasHired: false,
      hidden: false,
      hiddenReasons: [],
      ...fields,
    };
    return isAllowed(setDoc(doc(getDb(caller), path), review));
  }

  beforeEach(() => deleteDocument(REVIEW_PATH));

  it('is allowed to an employer who has chatted with the worker', async () => {
    expect(await canCreate('employer')).toBe(true);
  });

  it('is allowed at the length limit', async () => {
    expect(await canCreate('employer', { text: 'я'.repeat(LIMITS.REVIEW_MAX_LENGTH) })).toBe(true);
  });

  it('is allowed after the worker blocked the author', async () => {
    await patchDocuments({ 'users/worker/lists/blockedUsers': { userIds: ['employer'] } });
    expect(await canCreate('employer')).toBe(true);
  });

  it.each(['guest', 'outsider', 'moderator', 'worker'])('is denied to the %s', async (caller) => {
    expect(await canCreate(caller)).toBe(false);
  });

  it('is denied to a blocked employer', async () => {
    await patchDocuments({ 'users/employer': { blocked: true } });
    expect(await canCreate('employer')).toBe(false);
  });

  it('is denied while the conversation has no message', async () => {
    await patchDocuments({ 'conversations/employer_worker': { lastMessageAt: null } });
    expect(await canCreate('employer')).toBe(false);
  });

  it('is denied under any other id, so there is one per author and worker', async () => {
    expect(await canCreate('employer', {}, `${REVIEW_PATH}2`)).toBe(false);
  });

  it.each([
    ['a rating of 0', { rating: 0 }],
    ['a rating of 6', { rating: 6 }],
    ['a fractional rating', { rating: 4.5 }],
    ['text under the minimum', { text: 'я'.repeat(LIMITS.REVIEW_MIN_LENGTH - 1) }],
    ['text over the maximum', { text: 'я'.repeat(LIMITS.REVIEW_MAX_LENGTH + 1) }],
    ['a forged author', { authorId: 'outsider' }],
    ['a forged timestamp', { createdAt: new Date('2099-01-01') }],
    ['a forged reply', { reply: 'Спасибо' }],
    ['a forged interview mark', { hadInterview: true }],
    ['a forged hire mark', { wasHired: true }],
  ])('is denied with %s', async (_description, fields) => {
    expect(await canCreate('employer', fields)).toBe(false);
  });
});

describe('editing a review', () => {
  it.each([
    ['allowed a minute before', -MINUTE_MS, true],
    ['denied a minute after', MINUTE_MS, false],
  ])('is %s the end of 7 days', async (_description, offsetMs, expected) => {
    const createdAt = new Date(Date.now() - LIMITS.REVIEW_EDIT_WINDOW_MS - offsetMs);
    await patchDocuments({ [REVIEW_PATH]: { createdAt } });
    const request = updateDoc(doc(getDb('employer'), REVIEW_PATH), { rating: 3 });
    expect(await isAllowed(request)).toBe(expected);
  });
});
