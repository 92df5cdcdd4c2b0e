// Usage: node scripts/screenshots.js [Playwright arguments]
import { seedDemoData } from '@podmoga/dev-seed/seedDemoData.js';
import { startBrowserStack } from './lib/browserStack.js';
import { startTool } from './lib/processes.js';
import { runScript } from './lib/runScript.js';

await runScript(async () => {
  await startBrowserStack(seedDemoData);
  const args = ['test', '--config', 'test/screenshots', ...process.argv.slice(2)];
  return startTool('playwright', args).exited;
});
