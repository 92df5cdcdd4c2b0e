import {
  createFakeEmailSender,
  createFakePushGateway,
  createFakeSmsSender,
  findSignInCode,
} from '@podmoga/dev-fakes/server/index.js';
import { DEV_SETTINGS } from '@podmoga/dev-functions/settings.js';
import { createAdminClient } from '@podmoga/dev-seed/adminClient.js';
import { createFactories, createId } from '@podmoga/dev-seed/factories.js';
import { storeCities } from '@podmoga/functions/core/storeCities.js';
import { createFunctions } from '@podmoga/functions/createFunctions.js';
import { deleteApp as deleteAdminApp } from 'firebase-admin/app';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { createTestClock } from './clock.js';
import { createFirebaseClient } from './firebaseClient.js';
import { createFunctionRunner } from './functionRunner.js';
import { startFunctionsServer } from './functionsServer.js';

async function clearEmulators(projectId) {
  const { FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST } = process.env;
  const projectPath = `emulator/v1/projects/${projectId}`;
  for (const url of [
    `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ]) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} failed with HTTP ${response.status}`);
  }
}

/**
 * Gives a test file its own emulator project and the real functions on in-memory fakes. Call it
 * once at the top level; it resets the data, the fakes and the clock before each test.
 * `docs/testing.md` lists the members of the result.
 * @param {object} [overrides] Replaces dependencies of `createFunctions`.
 * @returns {object}
 */
export function setUpBackend({ settings, ...overrides } = {}) {
  const projectId = `demo-${createId()}`;
  const { firebaseApp, db, auth } = createAdminClient(projectId);
  const clock = createTestClock();
  const fakes = {
    emailSender: createFakeEmailSender(),
    smsSender: createFakeSmsSender(),
    pushGateway: createFakePushGateway(),
  };
  const dependencies = {
    ...fakes,
    clock,
    settings: { ...DEV_SETTINGS, ...settings },
    ...overrides,
  };
  const functions = createFunctions({ ...dependencies, firebaseApp });
  const runner = createFunctionRunner(functions, db);
  const clients = [];
  let server;

  async function resetData() {
    await clearEmulators(projectId);
    await storeCities(db);
    Object.values(fakes).forEach((fake) => fake.sent.splice(0));
    fakes.pushGateway.rejectedTokens.clear();
    clock.set(Date.now());
  }

  async function createClient(user) {
    const client = createFirebaseClient({ projectId, functionsUrl: server.url });
    clients.push(client);
    if (user) {
      // The client SDK signs in to the emulator's default project, which lacks this one's claims.
      const { uid, claims } = typeof user === 'string' ? { uid: user } : user;
      await signInWithCustomToken(client.auth, await auth.createCustomToken(uid, claims));
    }
    return client;
  }

  beforeAll(async () => {
    // The SDK logs each denied write as well as rejecting it.
    setLogLevel('silent');
    server = await startFunctionsServer(functions, runner.callFunction);
  });
  beforeEach(resetData);
  afterEach(() => Promise.all(clients.splice(0).map(({ app }) => deleteApp(app))));
  afterAll(() => Promise.all([server.stop(), db.terminate(), deleteAdminApp(firebaseApp)]));

  return {
    ...dependencies,
    ...runner,
    ...createFactories({ db, auth, clock }),
    context: { ...dependencies, db, auth },
    db,
    auth,
    functions,
    resetData,
    createClient,
    getFunctionUrl: (name) => `${server.url}/${name}`,
    getSignInCode: (contact) =>
      findSignInCode([...fakes.smsSender.sent, ...fakes.emailSender.sent], contact),
    readDocument: async (path) => (await db.doc(path).get()).data() ?? null,
  };
}
