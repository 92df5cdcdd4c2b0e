import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { postToRelay } from './postToRelay.js';

/**
 * The production `CodeSender`. Without a relay, every send throws `SMS_UNAVAILABLE`.
 * @param {import('./postToRelay.js').RelaySettings} relay
 * @returns {import('../createFunctions.js').Context['smsSender']}
 */
export function createRelaySmsSender(relay) {
  return {
    async send({ to, text }) {
      if (!relay.url) throw new DomainError(ERROR_CODE.SMS_UNAVAILABLE);
      const { ok, status } = await postToRelay(relay, { to, text });
      if (!ok) throw new Error(`The SMS relay answered HTTP ${status}`);
    },
  };
}
