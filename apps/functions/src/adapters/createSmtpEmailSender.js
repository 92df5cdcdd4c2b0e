const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 10_000;

/**
 * @typedef {object} SmtpSettings
 * @property {string} host
 * @property {number} port Port 465 uses implicit TLS; any other uses STARTTLS.
 * @property {string} from The sender, such as `Podmoga <no-reply@example.com>`.
 * @property {string} [user]
 * @property {string} [password]
 * @property {boolean} [requireTls] Refuses a server without TLS; true by default.
 */

/**
 * @param {SmtpSettings} settings Read on each send, so its fields may be getters of secrets.
 * @returns {import('../createFunctions.js').Context['emailSender']}
 */
export function createSmtpEmailSender(settings) {
  return {
    async send({ to, subject, text }) {
      // Imported on demand, to keep it out of the cold start of functions that send no mail.
      const { createTransport } = await import('nodemailer');
      const { host, port, from, user, password, requireTls = true } = settings;
      const transport = createTransport({
        host,
        port,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: requireTls,
        auth: user ? { user, pass: password } : undefined,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      });
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
