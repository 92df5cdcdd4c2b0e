import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { DOCUMENTS } from './documents.js';

/** Everyone who can send a request. All but `guest` are user ids in `DOCUMENTS`. */
export const CALLERS = ['guest', 'employer', 'worker', 'outsider', 'moderator'];

/**
 * @param {Promise<unknown>} request
 * @returns {Promise<boolean>} `false` when the rules deny `request`; any other failure is thrown.
 */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/**
 * Loads the real rules into a project of the test file's own, and restores `DOCUMENTS` before
 * each test.
 * @returns {{getDb: Function, createDb: Function, patchDocuments: Function, deleteDocument: Function}}
 */
export function setUpRulesEnvironment() {
  let environment;
  let databasesByCaller;

  function createDb(userId, claims) {
    return environment.authenticatedContext(userId, claims).firestore();
  }

  function commitWithoutRules(addWrites) {
    return environment.withSecurityRulesDisabled((context) => {
      const db = context.firestore();
      const batch = writeBatch(db);
      addWrites(batch, db);
      return batch.commit();
    });
  }

  function patchDocuments(fieldsByPath) {
    return commitWithoutRules((batch, db) => {
      for (const [path, fields] of Object.entries(fieldsByPath)) {
        batch.set(doc(db, path), fields, { merge: true });
      }
    });
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID()}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    databasesByCaller = {
      guest: environment.unauthenticatedContext().firestore(),
      employer: createDb('employer'),
      worker: createDb('worker'),
      outsider: createDb('outsider'),
      moderator: createDb('moderator', { moderator: true }),
    };
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await patchDocuments(DOCUMENTS);
  });

  afterAll(() => environment.cleanup());

  return {
    getDb: (caller) => databasesByCaller[caller],
    createDb,
    patchDocuments,
    deleteDocument: (path) => commitWithoutRules((batch, db) => batch.delete(doc(db, path))),
  };
}
