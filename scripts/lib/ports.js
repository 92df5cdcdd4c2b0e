import { once } from 'node:events';
import { createServer } from 'node:net';
import { ScriptError } from './runScript.js';

/** The address that every development and test server binds to by default. */
export const LOOPBACK_HOST = '127.0.0.1';

const DEV_BASE_PORT = 20000;
const TEST_BASE_PORT = 21000;
const PORT_NAMES = [
  'auth',
  'firestore',
  'functions',
  'preview',
  'phone',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'inspector',
];

/** @typedef {Record<string, number>} Ports One port for each entry of PORT_NAMES. */

function assignPorts(basePort) {
  const offsetText = process.env.PODMOGA_PORT_OFFSET ?? '0';
  if (!/^\d{1,4}$/.test(offsetText)) {
    throw new ScriptError(`PODMOGA_PORT_OFFSET must be 0 to 9999; received "${offsetText}".`);
  }
  const firstPort = basePort + Number(offsetText);
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, firstPort + index]));
}

/** @returns {Ports} The ports of `npm run dev`. */
export function getDevPorts() {
  return assignPorts(DEV_BASE_PORT);
}

/** @returns {Ports} The ports of tests, screenshots and benchmarks. */
export function getTestPorts() {
  return assignPorts(TEST_BASE_PORT);
}

/**
 * Throws a ScriptError that names the first port in use.
 * @param {Ports} ports
 * @returns {Promise<void>}
 */
export async function assertPortsFree(ports) {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new ScriptError(
        `Port ${port} (${name}) is in use. Stop its process, or set PODMOGA_PORT_OFFSET.`,
      );
    }
    await once(server.close(), 'close');
  }
}
