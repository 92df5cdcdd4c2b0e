const DEFAULT_TIMEOUT_MS = 10_000;
const LOOPBACK_HOST = '127.0.0.1';

/**
 * Read on each send, so the fields may be getters of secrets.
 * @typedef {object} RelaySettings
 * @property {string} url Empty when the operator has no relay.
 * @property {string} secret
 * @property {number} [timeoutMs]
 */

/**
 * Posts JSON to a relay. Rejects on a timeout, a redirect or a failed connection.
 * @param {RelaySettings} relay
 * @param {object} body
 * @returns {Promise<{ok: boolean, status: number}>}
 */
export async function postToRelay({ url, secret, timeoutMs = DEFAULT_TIMEOUT_MS }, body) {
  const { protocol, hostname } = new URL(url);
  if (protocol !== 'https:' && hostname !== LOOPBACK_HOST) {
    throw new Error(`The relay url must use https; received ${protocol}//${hostname}`);
  }
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  await response.body?.cancel();
  return { ok: response.ok, status: response.status };
}
