const DEFAULT_IP = '203.0.113.1';

/** Copies a value as the callable protocol does, which turns `undefined` into `null`. */
function serialize(value) {
  return JSON.parse(JSON.stringify(value, (key, item) => item ?? null));
}

/** Matches `reviews/a_b` against `reviews/{reviewId}`, giving `{reviewId: 'a_b'}`. */
function parseParams(pattern, path) {
  const match = path.match(`^${pattern.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  if (!match) throw new Error(`path must match ${pattern}; received ${path}`);
  return { ...match.groups };
}

/**
 * Runs Cloud Functions in this process, with no Functions emulator.
 * @param {Record<string, object>} functions The result of `createFunctions`.
 * @param {FirebaseFirestore.Firestore} db
 * @returns {{
 *   callFunction: (name: string, data?: object, caller?: object) => Promise<unknown>,
 *   runTrigger: (name: string, path: string, change?: {before?: object}) => Promise<void>,
 *   runJob: (name: string) => Promise<void>
 * }}
 */
export function createFunctionRunner(functions, db) {
  function getFunction(name) {
    if (!functions[name]) throw new Error(`createFunctions returns no function named ${name}`);
    return functions[name];
  }

  async function callFunction(name, data, { uid, claims, ip = DEFAULT_IP } = {}) {
    const auth = uid ? { uid, token: { uid, ...claims } } : undefined;
    const request = { data: serialize(data), auth, rawRequest: { ip, headers: {} } };
    return serialize(await getFunction(name).run(request));
  }

  async function runTrigger(name, path, { before } = {}) {
    const trigger = getFunction(name);
    const { eventFilterPathPatterns } = trigger.__endpoint.eventTrigger;
    await trigger.run({
      params: parseParams(eventFilterPathPatterns.document, path),
      data: { before: { data: () => before }, after: await db.doc(path).get() },
    });
  }

  async function runJob(name) {
    await getFunction(name).run({});
  }

  return { callFunction, runTrigger, runJob };
}
