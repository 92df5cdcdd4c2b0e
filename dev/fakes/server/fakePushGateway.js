/**
 * Creates a push gateway that records each delivery in memory.
 * @returns {{
 *   sent: Array<{token: string, payload: object}>,
 *   rejectedTokens: Set<string>,
 *   send: (token: string, payload: object) => Promise<{delivered: boolean, tokenRejected?: true}>
 * }} A token added to `rejectedTokens` is refused, as for an uninstalled app.
 */
export function createFakePushGateway() {
  const sent = [];
  const rejectedTokens = new Set();
  return {
    sent,
    rejectedTokens,
    async send(token, payload) {
      if (rejectedTokens.has(token)) return { delivered: false, tokenRejected: true };
      sent.push({ token, payload });
      return { delivered: true };
    },
  };
}
