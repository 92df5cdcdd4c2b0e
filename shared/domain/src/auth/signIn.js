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

const validContactSchema = contactSchema.test(
  'contact',
  VALIDATION_CODE.CONTACT_INVALID,
  (value) => !value || normalizeContact(value) !== null,
);

const codeSchema = string()
  .typeError(VALIDATION_CODE.CODE_INVALID)
  .transform((value) => (typeof value === 'string' ? (parseSignInCode(value) ?? '') : value))
  .required(VALIDATION_CODE.CODE_INVALID);

const languageSchema = createEnumSchema(LANGUAGE).default(LANGUAGE.RU);
const acceptanceSchema = boolean().isTrue(VALIDATION_CODE.CONSENT_REQUIRED);
const versionSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}$/);

/** A form that asks for a phone number or an e-mail address. */
export const contactFormSchema = object({ phoneOrEmail: validContactSchema });

/** The Welcome form. */
export const signInFormSchema = contactFormSchema.shape({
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
