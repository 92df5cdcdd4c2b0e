import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

const MIN_CODE_SECRET_LENGTH = 32;

const codeSecret = defineSecret('CODE_SECRET');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smsRelaySecret = defineSecret('SMS_RELAY_SECRET');
const pushRelaySecret = defineSecret('PUSH_RELAY_SECRET');

/** A parameter has no value while the CLI loads the code to deploy it, so each is read on use. */
function createLazySettings(parameters) {
  const descriptors = Object.entries(parameters).map(([name, parameter]) => [
    name,
    { enumerable: true, get: () => parameter.value() },
  ]);
  return Object.defineProperties({}, Object.fromEntries(descriptors));
}

/** The secrets that the functions must be bound to. */
export const SECRETS = [codeSecret, smtpPassword, smsRelaySecret, pushRelaySecret];

/** The `settings` of `createFunctions`. The CLI resolves `region` when it deploys. */
export const SETTINGS = {
  region: defineString('FUNCTIONS_REGION', { default: 'europe-west1' }),
  get codeSecret() {
    const secret = codeSecret.value();
    if (secret.length < MIN_CODE_SECRET_LENGTH) {
      throw new Error(`CODE_SECRET must have at least ${MIN_CODE_SECRET_LENGTH} characters`);
    }
    return secret;
  },
};

/** @type {import('./adapters/createSmtpEmailSender.js').SmtpSettings} */
export const SMTP_SETTINGS = createLazySettings({
  host: defineString('SMTP_HOST'),
  port: defineInt('SMTP_PORT', { default: 465 }),
  from: defineString('SMTP_FROM', { description: 'Such as Podmoga <no-reply@example.com>' }),
  user: defineString('SMTP_USER'),
  password: smtpPassword,
});

/** @type {import('./adapters/postToRelay.js').RelaySettings} */
export const SMS_RELAY_SETTINGS = createLazySettings({
  url: defineString('SMS_RELAY_URL', { default: '', description: 'Empty for e-mail sign-in only' }),
  secret: smsRelaySecret,
});

/** @type {import('./adapters/postToRelay.js').RelaySettings} */
export const PUSH_RELAY_SETTINGS = createLazySettings({
  url: defineString('PUSH_RELAY_URL', { default: '', description: 'Empty to send no pushes' }),
  secret: pushRelaySecret,
});
