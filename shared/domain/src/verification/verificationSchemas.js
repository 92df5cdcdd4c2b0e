import { array, mixed, object, string } from 'yup';
import {
  createDisplayNameSchema,
  createEnumSchema,
  createIdSchema,
  VALIDATION_CODE,
  VERIFICATION_KIND,
  VERIFICATION_STATUS,
} from '../core/index.js';
import { maskDocumentNumber } from './maskDocumentNumber.js';
import { REJECTION_REASON, VERIFICATION_PHOTO, VERIFICATION_PHOTOS } from './verifications.js';

const { WORKER_PASSPORT, EMPLOYER_ID } = VERIFICATION_KIND;
const { VERIFIED, REJECTED } = VERIFICATION_STATUS;

const photoSchema = mixed().required(VALIDATION_CODE.REQUIRED);
const unusedFieldSchema = mixed().nullable().strip();

/** The form of each `VERIFICATION_KIND`. */
export const VERIFICATION_FORM_SCHEMAS = {
  [WORKER_PASSPORT]: object({
    [VERIFICATION_PHOTO.PASSPORT]: photoSchema,
    [VERIFICATION_PHOTO.SELFIE]: photoSchema,
    documentNumber: string()
      .default('')
      .test('format', VALIDATION_CODE.DOCUMENT_NUMBER_INVALID, (text) =>
        Boolean(maskDocumentNumber(text)),
      ),
  }),
  [EMPLOYER_ID]: object({
    displayName: createDisplayNameSchema(),
    [VERIFICATION_PHOTO.SELFIE_WITH_ID]: photoSchema,
  }),
};

/** Input of `submitVerification`. It has no field that could hold a whole document number. */
export const submitVerificationSchema = object({
  kind: createEnumSchema(VERIFICATION_KIND),
  imageIds: array(createIdSchema())
    .required(VALIDATION_CODE.REQUIRED)
    .test('count', VALIDATION_CODE.INVALID, (imageIds, { parent }) => {
      const expectedCount = VERIFICATION_PHOTOS[parent.kind]?.length;
      return imageIds?.length === expectedCount && new Set(imageIds).size === expectedCount;
    }),
  passportMasked: mixed().when('kind', ([kind]) =>
    kind === WORKER_PASSPORT
      ? string()
          .strict()
          .required(VALIDATION_CODE.REQUIRED)
          .matches(/^\d{4}$/, VALIDATION_CODE.INVALID)
      : unusedFieldSchema,
  ),
  displayName: mixed().when('kind', ([kind]) =>
    kind === EMPLOYER_ID ? createDisplayNameSchema() : unusedFieldSchema,
  ),
});

/** Input of `decideVerification`. Only a rejection has a `reason`. */
export const decideVerificationSchema = object({
  verificationId: createIdSchema(),
  submissionId: createIdSchema(),
  status: createEnumSchema({ VERIFIED, REJECTED }),
  reason: mixed().when('status', ([status]) =>
    status === REJECTED ? createEnumSchema(REJECTION_REASON) : unusedFieldSchema,
  ),
});

/** Input of `getVerificationImage`. */
export const getVerificationImageSchema = object({ imageId: createIdSchema() });
