import { DAY_MS, VALIDATION_CODE } from '../core/index.js';
import { buildRatingSummary } from './ratingSummary.js';
import { getReviewAccess, REVIEW_ACCESS, reviewFormSchema } from './reviews.js';

const VALID_VALUES = { rating: 5, text: 'я'.repeat(20) };

describe('reviewFormSchema', () => {
  it.each([
    [19, false],
    [20, true],
    [2000, true],
    [2001, false],
  ])('for a text of %i characters gives validity %s', (length, expectedValidity) => {
    const values = { ...VALID_VALUES, text: 'я'.repeat(length) };
    expect(reviewFormSchema.isValidSync(values)).toBe(expectedValidity);
  });

  it('does not count surrounding whitespace', () => {
    const values = { ...VALID_VALUES, text: `  ${'я'.repeat(19)}\n` };
    expect(reviewFormSchema.isValidSync(values)).toBe(false);
  });

  it.each([null, 0, 6, 4.5, '5'])('refuses the rating %j', (rating) => {
    const validate = () => reviewFormSchema.validateSync({ ...VALID_VALUES, rating });
    expect(validate).toThrow(VALIDATION_CODE.RATING_REQUIRED);
  });
});

describe('getReviewAccess', () => {
  it.each([
    [null, REVIEW_ACCESS.CONVERSATION_REQUIRED],
    [{ lastMessageAt: null }, REVIEW_ACCESS.CONVERSATION_REQUIRED],
    [{ lastMessageAt: 1 }, REVIEW_ACCESS.CREATE],
  ])('for the conversation %j and no review gives %s', (conversation, expectedAccess) => {
    expect(getReviewAccess({ review: null, conversation }, 2)).toBe(expectedAccess);
  });

  it.each([
    [7 * DAY_MS - 1, REVIEW_ACCESS.EDIT],
    [7 * DAY_MS, REVIEW_ACCESS.READ_ONLY],
  ])('for a review aged %i ms gives %s', (ageMs, expectedAccess) => {
    const state = { review: { createdAt: 0 }, conversation: { lastMessageAt: 1 } };
    expect(getReviewAccess(state, ageMs)).toBe(expectedAccess);
  });
});

describe('buildRatingSummary', () => {
  it('weights each rating by its count', () => {
    expect(buildRatingSummary([1, 0, 0, 1, 2])).toMatchObject({ ratingAvg: 3.75, ratingCount: 4 });
  });

  it('gives an average of 0 without reviews', () => {
    expect(buildRatingSummary([0, 0, 0, 0, 0])).toMatchObject({ ratingAvg: 0, ratingCount: 0 });
  });
});
