import { createReportSchema } from '@podmoga/domain';
import { defineCallable } from '@podmoga/functions/core/definitions.js';
import { notifyContentHidden } from './reportTargets.js';
import { storeReport } from './storeReport.js';

/** Reports content that the caller can see, and tells its owner when the report hides it. */
export const createReport = defineCallable({
  schema: createReportSchema,
  async handler(context, { input, user }) {
    const autoHiddenCase = await storeReport(context, input, user.id);
    if (autoHiddenCase) await notifyContentHidden(context, autoHiddenCase);
  },
});
