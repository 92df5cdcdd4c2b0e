import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { removeFormatCharacters } from '../input/index.js';

/** Kinds of contact. Each value is also the name of its field in a `users` document. */
export const CONTACT_KIND = { PHONE: 'phone', EMAIL: 'email' };

/** @typedef {{kind: 'phone' | 'email', value: string}} Contact */

const MAX_CONTACT_LENGTH = 254;

// Russia and Kazakhstan share the country code 7 and the national prefix 8.
const DEFAULT_COUNTRY = 'RU';
const SMS_COUNTRIES = ['RU', 'KZ', 'AM', 'AZ', 'BY', 'KG', 'MD', 'TJ', 'TM', 'UZ'];

const PHONE_PATTERN = /^\(?\+?[\d \u00A0\u202F().\u2010-\u2015\u2212-]+$/;
const EMAIL_LOCAL_PART_PATTERN = /^[\w%+'-]+(\.[\w%+'-]+)*$/;
// A domain in two alphabets is a typing error, such as a Cyrillic "а" in "mail.ru".
const EMAIL_DOMAIN_PATTERN = /^(([a-z\d-]+\.)+[a-z][a-z\d-]+|([а-яё\d-]+\.)+[а-яё]{2,})$/;

function normalizeEmail(text) {
  const [localPart, domain, ...otherParts] = text.split('@');
  const isValid =
    otherParts.length === 0 &&
    EMAIL_LOCAL_PART_PATTERN.test(localPart) &&
    EMAIL_DOMAIN_PATTERN.test(domain);
  return isValid ? { kind: CONTACT_KIND.EMAIL, value: text } : null;
}

function normalizePhone(text) {
  if (!PHONE_PATTERN.test(text)) return null;
  const digits = text.replace(/\D/g, '');
  const international = parsePhoneNumberFromString(`+${digits}`);
  // Digits that are longer than a national number are an international one without its plus sign.
  const isInternational = text.includes('+') || (digits.length > 11 && international?.isValid());
  const phone = isInternational
    ? international
    : parsePhoneNumberFromString(digits, DEFAULT_COUNTRY);
  return phone?.isPossible() ? { kind: CONTACT_KIND.PHONE, value: phone.number } : null;
}

/**
 * Reads one phone number or e-mail address as typed or pasted.
 * @param {string} text
 * @returns {Contact | null} An E.164 number or a lower-case address; `null` for anything else.
 */
export function normalizeContact(text) {
  if (typeof text !== 'string') return null;
  const contactText = removeFormatCharacters(text)
    .trim()
    .toLowerCase()
    .replace(/^(tel|mailto):/, '');
  if (contactText.length > MAX_CONTACT_LENGTH) return null;
  return contactText.includes('@') ? normalizeEmail(contactText) : normalizePhone(contactText);
}

/**
 * @param {string} phone An E.164 number.
 * @returns {boolean} Whether it is a mobile number of Russia, Kazakhstan or another CIS country.
 */
export function canReceiveSms(phone) {
  const parsedPhone = parsePhoneNumberFromString(phone);
  // The `mobile` metadata treats a landline number as invalid.
  return Boolean(parsedPhone?.isValid()) && SMS_COUNTRIES.includes(parsedPhone.country);
}

/**
 * @param {Contact} contact
 * @returns {string} A phone number in groups of digits, or the e-mail address.
 */
export function formatContact({ kind, value }) {
  if (kind === CONTACT_KIND.EMAIL) return value;
  return parsePhoneNumberFromString(value)?.formatInternational() ?? value;
}
