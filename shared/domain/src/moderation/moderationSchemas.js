import { boolean, mixed, number, object } from 'yup';
import {
  createEnumSchema,
  createIdSchema,
  createTextSchema,
  REPORT_TARGET_TYPE,
  VALIDATION_CODE,
} from '../core/index.js';
import {
  REPORT_DECISION,
  REPORT_LIMITS,
  REPORT_REASON,
  REPORT_REASONS_BY_TARGET_TYPE,
} from './reports.js';

const requiredFlagSchema = boolean().strict().required(VALIDATION_CODE.REQUIRED);

/** The report form, and the input of `createReport`. The reason `other` needs a comment. */
export const createReportSchema = object({
  targetType: createEnumSchema(REPORT_TARGET_TYPE),
  targetId: createIdSchema(),
  conversationId: mixed().when('targetType', ([targetType], schema) =>
    targetType === REPORT_TARGET_TYPE.MESSAGE ? createIdSchema() : schema.nullable().strip(),
  ),
  reason: createEnumSchema(REPORT_REASON).test(
    'target',
    VALIDATION_CODE.CHOICE_REQUIRED,
    (reason, { parent }) => REPORT_REASONS_BY_TARGET_TYPE[parent.targetType]?.includes(reason),
  ),
  comment: mixed().when('reason', ([reason]) =>
    createTextSchema({
      min: reason === REPORT_REASON.OTHER ? 1 : 0,
      max: REPORT_LIMITS.COMMENT_MAX_LENGTH,
    }),
  ),
});

/** Input of `resolveReport`. `version` is that of the case as the moderator saw it. */
export const resolveReportSchema = object({
  caseId: createIdSchema(),
  version: number().strict().integer().required(VALIDATION_CODE.REQUIRED),
  decision: createEnumSchema(REPORT_DECISION),
});

/** Input of `getCurrentContent`. */
export const getCurrentContentSchema = object({ caseId: createIdSchema() });

/** Input of `setUserBlocked`. */
export const setUserBlockedSchema = object({
  userId: createIdSchema(),
  blocked: requiredFlagSchema,
});

/** Input of `setModeratorRole`. */
export const setModeratorRoleSchema = object({
  userId: createIdSchema(),
  isModerator: requiredFlagSchema,
});
