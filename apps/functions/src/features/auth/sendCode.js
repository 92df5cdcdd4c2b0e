import { CONTACT_KIND, DomainError, ERROR_CODE, MINUTE_MS, SIGN_IN_CODE } from '@podmoga/domain';
import { logger } from 'firebase-functions/logger';

const LIFETIME_MINUTES = SIGN_IN_CODE.LIFETIME_MS / MINUTE_MS;

// A Cyrillic SMS above 70 characters is billed as two.
const MESSAGE_BUILDERS = {
  ru: (code) => ({
    sms: `Подмога: ваш код ${code}. Никому его не сообщайте.`,
    subject: `${code} — ваш код для «Подмоги»`,
    text:
      `Ваш код: ${code}\n\n` +
      `Введите его в приложении «Подмога». Код действует ${LIFETIME_MINUTES} минут.\n\n` +
      'Никому не сообщайте код: ни поддержка, ни работодатели его не спрашивают. ' +
      'Если вы не запрашивали код, просто удалите это письмо.',
  }),
  en: (code) => ({
    sms: `Podmoga: your code is ${code}. Do not share it with anyone.`,
    subject: `${code} is your Podmoga code`,
    text:
      `Your code: ${code}\n\n` +
      `Enter it in the Podmoga app. It is valid for ${LIFETIME_MINUTES} minutes.\n\n` +
      'Do not share it: neither support nor employers ever ask for it. ' +
      'If you did not request a code, you can delete this message.',
  }),
};

/**
 * Sends a code by SMS or e-mail. Throws `SMS_UNAVAILABLE` or `CODE_SEND_FAILED`.
 * @param {import('@podmoga/functions/createFunctions.js').Context} context
 * @param {{contact: import('./contacts.js').Contact, code: string, language: string}} message
 * @returns {Promise<void>}
 */
export async function sendCode({ smsSender, emailSender }, { contact, code, language }) {
  const { sms, subject, text } = MESSAGE_BUILDERS[language](code);
  const to = contact.value;
  try {
    if (contact.kind === CONTACT_KIND.PHONE) await smsSender.send({ to, text: sms });
    else await emailSender.send({ to, subject, text });
  } catch (error) {
    if (error instanceof DomainError) throw error;
    // An SMTP refusal quotes the recipient, possibly with a Punycode domain.
    const reason = error.message.replace(/\S+@\S+/g, '[address]');
    logger.error('sendCode failed', { contactKind: contact.kind, reason });
    throw new DomainError(ERROR_CODE.CODE_SEND_FAILED);
  }
}
