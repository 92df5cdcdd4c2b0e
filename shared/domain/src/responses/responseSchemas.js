import { object } from 'yup';
import { RESPONSE_STATUS } from '../core/enums.js';
import { createEnumSchema, createIdSchema, createTextSchema } from '../core/schemas.js';

/** Responses that one worker can send in 24 hours. */
export const RESPONSE_DAILY_LIMIT = 20;

/** Maximum length of a cover message. */
export const RESPONSE_MESSAGE_MAX_LENGTH = 1000;

const { VIEWED, SHORTLISTED, DECLINED, WITHDRAWN } = RESPONSE_STATUS;

/** The response form. */
export const responseFormSchema = object({
  message: createTextSchema({ min: 1, max: RESPONSE_MESSAGE_MAX_LENGTH }),
});

/** Input of `createResponse`. */
export const createResponseSchema = responseFormSchema.shape({ vacancyId: createIdSchema() });

/** Input of `setResponseStatus`. Only `sendInvitation` sets `invited`. */
export const setResponseStatusSchema = object({
  responseId: createIdSchema(),
  status: createEnumSchema({ VIEWED, SHORTLISTED, DECLINED, WITHDRAWN }),
});
