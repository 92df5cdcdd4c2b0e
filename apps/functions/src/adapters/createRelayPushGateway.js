import { logger } from 'firebase-functions/logger';
import { postToRelay } from './postToRelay.js';

const HTTP_GONE = 410;

/**
 * The production `PushGateway`. Without a relay, every send is skipped and logged.
 * @param {import('./postToRelay.js').RelaySettings} relay
 * @returns {import('../createFunctions.js').Context['pushGateway']} `send` rejects when the relay
 *   fails for any reason other than the token.
 */
export function createRelayPushGateway(relay) {
  return {
    async send(token, payload, { platform, channelId }) {
      if (!relay.url) {
        logger.info('Push skipped: PUSH_RELAY_URL is not set');
        return { delivered: false, tokenRejected: false };
      }
      const { ok, status } = await postToRelay(relay, { token, platform, channelId, payload });
      if (!ok && status !== HTTP_GONE) throw new Error(`The push relay answered HTTP ${status}`);
      return { delivered: ok, tokenRejected: status === HTTP_GONE };
    },
  };
}
