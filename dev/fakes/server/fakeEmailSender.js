/** @typedef {{to: string, subject: string, text: string, html?: string}} Email */

/**
 * Creates an e-mail sender that records each message in memory, with no SMTP connection.
 * @returns {{sent: Email[], send: (email: Email) => Promise<void>}}
 */
export function createFakeEmailSender() {
  const sent = [];
  return {
    sent,
    async send(email) {
      sent.push(email);
    },
  };
}
