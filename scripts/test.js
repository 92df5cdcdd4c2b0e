// Usage: node scripts/test.js <unit | rules | functions | e2e | all> [Jest or Playwright arguments]
import { startBrowserStack } from './lib/browserStack.js';
import { PROJECT_ID, startEmulators } from './lib/emulators.js';
import { assertIndexesDeclared } from './lib/indexCheck.js';
import { startTool } from './lib/processes.js';
import { runScript } from './lib/runScript.js';

function runJest(projects, args) {
  return startTool('jest', [...args, '--selectProjects', ...projects]).exited;
}

async function runJestWithEmulators(project, only, args) {
  const emulators = await startEmulators({ only });
  const exitCode = await runJest([project], args);
  await emulators.stop();
  return exitCode;
}

async function runEndToEnd(args) {
  await startBrowserStack();
  const exitCode = await startTool('playwright', ['test', '--config', 'test/e2e', ...args]).exited;
  await assertIndexesDeclared(PROJECT_ID);
  return exitCode;
}

const SUITES = {
  unit: (args) => runJest(['node', 'ios', 'android'], args),
  rules: (args) => runJestWithEmulators('rules', ['firestore'], args),
  functions: (args) => runJestWithEmulators('functions', ['auth', 'firestore'], args),
  e2e: runEndToEnd,
};

async function runAllSuites(args) {
  // A filter may match files in some suites only. Jest and Playwright both take this flag.
  const suiteArgs = args.length > 0 ? [...args, '--pass-with-no-tests'] : [];
  const failedSuiteNames = [];
  for (const [name, runSuite] of Object.entries(SUITES)) {
    if ((await runSuite(suiteArgs)) !== 0) failedSuiteNames.push(name);
  }
  if (failedSuiteNames.length === 0) return 0;
  console.error(`Failed suites: ${failedSuiteNames.join(', ')}`);
  return 1;
}

const [suiteName, ...args] = process.argv.slice(2);
await runScript(() => (suiteName === 'all' ? runAllSuites(args) : SUITES[suiteName](args)));
