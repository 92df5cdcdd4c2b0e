import { COLLECTION } from '@podmoga/domain';
import { defineTrigger } from '@podmoga/functions/core/definitions.js';
import { syncReviewMarks } from './syncReviewMarks.js';

/** Runs `syncReviewMarks` when an interview is accepted or called off. */
export const markReviewOnInterview = defineTrigger({
  document: `${COLLECTION.INTERVIEWS}/{interviewId}`,
  async handler(context, { before, after }) {
    await syncReviewMarks(context, after ?? before);
  },
});

/** Runs `syncReviewMarks` when a worker is hired. */
export const markReviewOnHire = defineTrigger({
  document: `${COLLECTION.RESPONSES}/{responseId}`,
  async handler(context, { before, after }) {
    if (after?.hired && !before?.hired) await syncReviewMarks(context, after);
  },
});
