import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';

/**
 * Starts an SMTP server on a free loopback port. It accepts any login and records each mail.
 * @param {{print?: (line: string) => void, tls?: {key: Buffer, cert: Buffer}}} [options] With `tls`
 *   it offers STARTTLS.
 * @returns {Promise<{
 *   host: string,
 *   port: number,
 *   received: Array<import('./fakeEmailSender.js').Email & {from: string}>,
 *   logins: Array<{username: string, password: string}>,
 *   stop: () => Promise<void>
 * }>}
 */
export async function startSmtpServer({ print, tls } = {}) {
  const received = [];
  const logins = [];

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
    ...(tls ?? { disabledCommands: ['STARTTLS'] }),
    disableReverseLookup: true,
    onAuth({ username, password }, session, callback) {
      logins.push({ username, password });
      callback(null, { user: username });
    },
    onData: (stream, session, callback) =>
      recordMail(stream, session).then(() => callback(), callback),
  });
  const listener = server.listen(0, HOST);
  await once(listener, 'listening');

  return {
    host: HOST,
    port: listener.address().port,
    received,
    logins,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
