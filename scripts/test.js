// Usage: node scripts/test.js <unit | rules | functions> [Jest arguments]
import { startEmulators } from './lib/emulators.js';
import { startTool } from './lib/processes.js';
import { runScript } from './lib/runScript.js';

const SUITES = {
  unit: { projects: ['node', 'ios', 'android'], emulators: [] },
  rules: { projects: ['rules'], emulators: ['firestore'] },
  functions: { projects: ['functions'], emulators: ['auth', 'firestore'] },
};

await runScript(async () => {
  const [suiteName, ...jestArgs] = process.argv.slice(2);
  const { projects, emulators } = SUITES[suiteName];
  if (emulators.length > 0) await startEmulators({ only: emulators });
  return startTool('jest', [...jestArgs, '--selectProjects', ...projects]).exited;
});
