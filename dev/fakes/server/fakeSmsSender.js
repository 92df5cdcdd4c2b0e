/** @typedef {{to: string, text: string}} Sms */

/**
 * Creates an SMS sender that records each message instead of sending it.
 * @param {{print?: (line: string) => void}} [options]
 * @returns {{sent: Sms[], send: (sms: Sms) => Promise<void>}}
 */
export function createFakeSmsSender({ print } = {}) {
  const sent = [];
  return {
    sent,
    async send({ to, text }) {
      sent.push({ to, text });
      print?.(`SMS to ${to}: ${text}`);
    },
  };
}
