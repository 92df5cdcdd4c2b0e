// Usage: npm run dev [-- --empty] [-- --lan]
import { mkdirSync, rmSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { callDevEndpoint } from '@podmoga/dev-functions/devEndpoints.js';
import { createAdminClient } from '@podmoga/dev-seed/adminClient.js';
import { seedDemoData } from '@podmoga/dev-seed/seedDemoData.js';
import { TEST_LOGINS } from '@podmoga/dev-seed/testLogins.js';
import { startEmulators } from './lib/emulators.js';
import { startExpoServer } from './lib/expo.js';
import { resolveRoot } from './lib/paths.js';
import { getDevPorts, LOOPBACK_HOST } from './lib/ports.js';
import { addCleanup, runScript, ScriptError } from './lib/runScript.js';

const JOB_INTERVAL_MS = 5 * 60_000;
const DATA_DIRECTORY = resolveRoot('.data/emulators');
const ROUTINE_LOG_LINE =
  /^[i✔] |^\s*$|^Serving at port|Debugger listening|docs\/inspector|verification passed/;

function parseOptions() {
  try {
    return parseArgs({ options: { empty: { type: 'boolean' }, lan: { type: 'boolean' } } }).values;
  } catch (error) {
    throw new ScriptError(`${error.message}. The options are --empty and --lan.`);
  }
}

function getLanAddress() {
  const network = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!network) throw new ScriptError('--lan needs a network interface with an IPv4 address.');
  return network.address;
}

async function runJobs() {
  try {
    await callDevEndpoint('runDevJobs');
  } catch (error) {
    console.error(`Scheduled jobs: ${error.message}`);
  }
}

function printSummary({ ports, lanAddress, empty }) {
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { email, phone }]) => `  ${role.padEnd(11)}${email} or ${phone}`,
  );
  const lines = [
    '\nPodmoga is running. Ctrl-C stops it.',
    `  preview    http://localhost:${ports.preview}`,
    `  phone      exp://${lanAddress ?? LOOPBACK_HOST}:${ports.phone}`,
    ...(lanAddress ? ['  The emulators are open to everyone on this network.'] : []),
    '\nSign in with any e-mail address or mobile number. The code is printed here.',
    ...(empty ? [] : logins),
  ];
  console.log(`${lines.join('\n')}\n`);
}

await runScript(async () => {
  const { empty, lan } = parseOptions();
  const ports = getDevPorts();
  const lanAddress = lan ? getLanAddress() : undefined;
  mkdirSync(DATA_DIRECTORY, { recursive: true });

  // The emulators export on exit, and the next run would take a partial seed for the user's data.
  let isSeeding = false;
  addCleanup(() => isSeeding && rmSync(DATA_DIRECTORY, { recursive: true }));

  console.log('Starting the emulators…');
  const emulators = await startEmulators({
    only: ['auth', 'firestore', 'functions'],
    ports,
    host: lan ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: empty ? undefined : DATA_DIRECTORY,
    onLog: (line) => ROUTINE_LOG_LINE.test(line) || console.log(line),
  });

  const adminClient = createAdminClient();
  if (!empty && (await adminClient.db.listCollections()).length === 0) {
    console.log('Seeding the demo data…');
    isSeeding = true;
    await emulators.runWithoutTriggers(() => seedDemoData(adminClient));
    isSeeding = false;
  }

  const env = {
    EXPO_PUBLIC_AUTH_PORT: String(ports.auth),
    EXPO_PUBLIC_FIRESTORE_PORT: String(ports.firestore),
    EXPO_PUBLIC_FUNCTIONS_PORT: String(ports.functions),
  };
  const servers = await Promise.all([
    startExpoServer({ workspace: 'dev/preview', port: ports.preview, env }),
    startExpoServer({ workspace: 'dev/phone', port: ports.phone, env, lanAddress }),
  ]);
  await runJobs();
  const jobTimer = setInterval(runJobs, JOB_INTERVAL_MS);
  addCleanup(() => clearInterval(jobTimer));
  printSummary({ ports, lanAddress, empty });

  await Promise.race([emulators, ...servers].map(({ exited }) => exited));
  throw new ScriptError('An emulator or an Expo server stopped, so everything else was stopped.');
});
