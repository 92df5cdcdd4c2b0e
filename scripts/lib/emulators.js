import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { resolveRoot } from './paths.js';
import { assertPortsFree, getTestPorts, LOOPBACK_HOST } from './ports.js';
import { findExecutable, startProcess, waitUntilReady } from './processes.js';
import { addCleanup } from './runScript.js';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real services. */
export const PROJECT_ID = 'demo-podmoga';

const DISCOVERY_TIMEOUT_SECONDS = 120;

/** Writes firebase.dev.json into runDirectory, with this run's addresses and paths. */
async function writeConfig({ runDirectory, host, ports, functionsDirectory }) {
  const config = JSON.parse(await readFile(resolveRoot('firebase.dev.json'), 'utf8'));
  config.firestore.rules = resolveRoot(config.firestore.rules);
  const source = functionsDirectory ?? resolveRoot(config.functions.source);
  config.functions.source = relative(runDirectory, source);
  for (const name of ['auth', 'firestore', 'functions']) {
    config.emulators[name] = { host, port: ports[name] };
  }
  for (const name of ['hub', 'logging', 'eventarc', 'tasks']) {
    config.emulators[name] = { host: LOOPBACK_HOST, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebsocket;
  await writeFile(join(runDirectory, 'firebase.json'), JSON.stringify(config));
}

async function callHub(ports, path) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${ports.hub}/${path}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT /${path} on the hub failed with HTTP ${response.status}`);
}

/**
 * Starts Firebase emulators, and points the Firebase SDKs of this process and its children at
 * them. Inside `runScript` they stop when the script ends.
 * @param {object} options
 * @param {Array<'auth' | 'firestore' | 'functions'>} options.only
 * @param {import('./ports.js').Ports} [options.ports]
 * @param {string} [options.host] The address that Auth, Firestore and Functions bind to.
 * @param {string} [options.dataDirectory] Imported at start and exported at stop.
 * @param {string} [options.functionsDirectory] A functions package to serve instead of dev/functions.
 * @param {(line: string) => void} [options.onLog] Receives the output that follows the start.
 * @returns {Promise<{
 *   exited: Promise<number>,
 *   stop: () => Promise<void>,
 *   runWithoutTriggers: (writeData: () => Promise<void>) => Promise<void>
 * }>} `runWithoutTriggers` needs the Functions emulator.
 */
export async function startEmulators({
  only,
  ports = getTestPorts(),
  host = LOOPBACK_HOST,
  dataDirectory,
  functionsDirectory,
  onLog = () => {},
}) {
  const firebasePath = findExecutable(['firebase'], 'Run: npm install --global firebase-tools');
  findExecutable(['java'], 'Install Java 17 for Firebase CLI 14, or Java 21 for CLI 15.');
  await assertPortsFree(ports);

  // The CLI keeps its hub locator in TMPDIR, so concurrent runs each need their own.
  const runDirectory = await mkdtemp(join(tmpdir(), 'podmoga-'));
  addCleanup(() => rm(runDirectory, { recursive: true, force: true }));
  await writeConfig({ runDirectory, host, ports, functionsDirectory });

  const args = ['emulators:start', '--project', PROJECT_ID, '--only', only.join(',')];
  // With an inspector, all functions share one process instead of taking one each.
  if (only.includes('functions')) args.push('--inspect-functions', String(ports.inspector));
  if (dataDirectory) args.push('--import', dataDirectory, '--export-on-exit');

  process.env.METADATA_SERVER_DETECTION = 'none';
  const emulators = startProcess(firebasePath, args, {
    cwd: runDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second SIGINT, from the terminal, would make the CLI exit and leave Java running.
    detached: true,
    env: {
      TMPDIR: runDirectory,
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
    },
  });
  await waitUntilReady(emulators, {
    name: 'The emulators',
    // The last line of the CLI's startup banner.
    readyText: 'Issues? Report them',
    failureText: 'Failed to load function definition',
    onLog,
  });

  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
  });
  return {
    exited: emulators.exited,
    stop: emulators.stop,
    async runWithoutTriggers(writeData) {
      await callHub(ports, 'functions/disableBackgroundTriggers');
      await writeData();
      await callHub(ports, 'functions/enableBackgroundTriggers');
    },
  };
}
