import { randomUUID } from 'node:crypto';
import { DomainError, ERROR_CODE } from '@podmoga/domain';
import { disableNetwork, setLogLevel } from 'firebase/firestore';
import { createFirebaseClient } from '../core/firebase/index.js';

async function answerCallable(handler, data) {
  try {
    if (!handler) throw new DomainError(ERROR_CODE.NETWORK);
    return { status: 200, body: { result: (await handler(data)) ?? null } };
  } catch ({ code, params }) {
    const error = { status: 'FAILED_PRECONDITION', message: code, details: { code, params } };
    return { status: 400, body: { error } };
  }
}

/**
 * The real Firebase client, cut off from the network. Firestore reads fail with `NETWORK`, and
 * `fetch` answers a callable from `callables`.
 * @param {Record<string, (data: object) => unknown>} callables Each returns a result or throws a `DomainError`.
 * @returns {Promise<import('../core/firebase/createFirebaseClient.js').FirebaseClient>}
 */
export async function createTestFirebase(callables) {
  globalThis.fetch = async (url, request) => {
    const handler = callables[url.split('/').pop()];
    const { status, body } = await answerCallable(handler, JSON.parse(request.body).data);
    return { status, json: async () => body };
  };
  setLogLevel('silent');
  const firebase = createFirebaseClient({
    options: { projectId: 'demo-podmoga', apiKey: 'test' },
    region: 'europe-west1',
    appName: randomUUID(),
  });
  await disableNetwork(firebase.firestore);
  return firebase;
}
