import { startSmtpServer } from '@podmoga/dev-fakes/server/index.js';
import { createSmtpEmailSender } from '@podmoga/functions/adapters/createSmtpEmailSender.js';

const FROM_ADDRESS = 'Podmoga <no-reply@example.com>';

/**
 * Sends through the production SMTP adapter to a local server that prints each mail.
 * @returns {{send: (mail: object) => Promise<void>, getReceived: () => object[]}}
 */
export function createLocalEmailSender() {
  let startup;
  let server;
  return {
    async send(mail) {
      // Started on first use, because the CLI also loads this module only to list its functions.
      startup ??= startSmtpServer({ print: console.log });
      server = await startup;
      const { host, port } = server;
      await createSmtpEmailSender({ host, port, from: FROM_ADDRESS, requireTls: false }).send(mail);
    },
    getReceived: () => server?.received ?? [],
  };
}
