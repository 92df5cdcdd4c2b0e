import { object, string } from 'yup';
import {
  createEnumSchema,
  createIdSchema,
  createTextSchema,
  IMAGE_KIND,
  LIMITS,
  VALIDATION_CODE,
} from '../core/index.js';

/**
 * @typedef {object} Certificate
 * @property {string} id
 * @property {string} userId
 * @property {string} title
 * @property {string} imageUrl
 * @property {number} createdAt
 */

const certificateTitleSchema = createTextSchema({
  min: 1,
  max: LIMITS.CERTIFICATE_TITLE_MAX_LENGTH,
});

/** The owner's fields of a certificate. */
export const certificateSchema = object({ title: certificateTitleSchema });

/** Input of `uploadImage`. A retry repeats its `uploadId`; only a certificate has a `title`. */
export const uploadImageSchema = object({
  kind: createEnumSchema(IMAGE_KIND),
  uploadId: createIdSchema(),
  base64: string().strict().defined(VALIDATION_CODE.REQUIRED),
  title: string().when('kind', ([kind], schema) =>
    kind === IMAGE_KIND.CERTIFICATE ? certificateTitleSchema : schema.nullable().strip(),
  ),
});
