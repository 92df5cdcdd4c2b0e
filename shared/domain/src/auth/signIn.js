import { boolean, object, string } from 'yup';
import { LANGUAGE } from '../core/enums.js';
import { MINUTE_MS } from '../core/limits.js';
import { createEnumSchema, VALIDATION_CODE } from '../core/schemas.js';
import { removeFormatCharacters } from '../input/index.js';
import { normalizeContact } from './contacts.js';

/** Properties of a one-time code. */
export const SIGN_IN_CODE = {
  LENGTH: 6,
  LIFETIME_MS: 10 * MINUTE_MS,
  MAX_ATTEMPT_COUNT: 5,
  RESEND_DELAY_MS: MINUTE_MS,
};

/** Versions of the terms and of the data consent. Change one together with its text. */
export const CONSENT_VERSIONS = { termsVersion: '2027-01-11', dataVersion: '2027-01-11' };

const VALIDATION_CODE_BY_CONTACT_KIND = {
  phone: VALIDATION_CODE.PHONE_INVALID,
  email: VALIDATION_CODE.EMAIL_INVALID,
};

const CODE_PATTERN = /(?:^|\D)(\d(?:[\s-]?\d){5})(?!\d)/;

/**
 * Reads a code that was typed, autofilled, or pasted with its whole message.
 * @param {string} text
 * @returns {string | null} Six digits, or `null`.
 */
export function parseSignInCode(text) {
  return CODE_PATTERN.exec(removeFormatCharacters(text))?.[1].replace(/\D/g, '') ?? null;
}

const contactSchema = string()
  .typeError(VALIDATION_CODE.CONTACT_INVALID)
  .trim()
  .required(VALIDATION_CODE.REQUIRED);

const codeSchema = string()
  .typeError(VALIDATION_CODE.CODE_INVALID)
  .transform((value) => (typeof value === 'string' ? (parseSignInCode(value) ?? '') : value))
  .required(VALIDATION_CODE.CODE_INVALID);

const languageSchema = createEnumSchema(LANGUAGE).default(LANGUAGE.RU);
const acceptanceSchema = boolean().isTrue(VALIDATION_CODE.CONSENT_REQUIRED);
const versionSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}$/);

/**
 * A form that asks for a contact in its `phoneOrEmail` field.
 * @param {string} [kind] The only `CONTACT_KIND` to accept.
 * @returns {import('yup').ObjectSchema}
 */
export function createContactFormSchema(kind) {
  function isAccepted(text) {
    const contact = normalizeContact(text);
    return contact !== null && (!kind || contact.kind === kind);
  }
  const message = VALIDATION_CODE_BY_CONTACT_KIND[kind] ?? VALIDATION_CODE.CONTACT_INVALID;
  return object({
    phoneOrEmail: contactSchema.test('contact', message, (text) => !text || isAccepted(text)),
  });
}

/** The Welcome form. */
export const signInFormSchema = createContactFormSchema().shape({
  acceptsTerms: acceptanceSchema,
  acceptsDataProcessing: acceptanceSchema,
});

/** Input of `requestCode`. The function reports an unreadable contact as `CONTACT_INVALID`. */
export const requestCodeSchema = object({ phoneOrEmail: contactSchema, language: languageSchema });

/** Input of `linkContact`. */
export const linkContactSchema = object({ phoneOrEmail: contactSchema, code: codeSchema });

/** Input of `verifyCode`. `consent` holds the versions that the user accepted. */
export const verifyCodeSchema = linkContactSchema.shape({
  language: languageSchema,
  consent: object({ termsVersion: versionSchema, dataVersion: versionSchema })
    .nullable()
    .default(null),
});
