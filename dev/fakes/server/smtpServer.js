import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

/**
 * Starts an SMTP server on a free loopback port. It accepts any login and records each mail.
 * @param {{print?: (line: string) => void}} [options]
 * @returns {Promise<{
 *   host: string,
 *   port: number,
 *   received: Array<import('./fakeEmailSender.js').Email & {from: string}>,
 *   stop: () => Promise<void>
 * }>}
 */
export async function startSmtpServer({ print } = {}) {
  const received = [];

  async function recordMail(stream, { envelope }) {
    const { subject, text, html } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      received.push({ from: envelope.mailFrom.address, to: address, subject, text, html });
      print?.(`Mail to ${address}: ${subject}\n${text}`);
    }
  }

  const server = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username }, session, callback) => callback(null, { user: username }),
    onData: (stream, session, callback) =>
      recordMail(stream, session).then(() => callback(), callback),
  });
  const listener = server.listen(0, HOST);
  await once(listener, 'listening');

  return {
    host: HOST,
    port: listener.address().port,
    received,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
