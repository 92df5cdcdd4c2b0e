// Usage: node scripts/screenshots.js [Playwright arguments]
import { seedDemoData } from '@podmoga/dev-seed/seedDemoData.js';
import { storeProfileGrid } from '@podmoga/test/screenshots/support/profileGrid.js';
import { startBrowserStack } from './lib/browserStack.js';
import { startTool } from './lib/processes.js';
import { runScript } from './lib/runScript.js';

async function seedData(adminClient) {
  await seedDemoData(adminClient);
  await storeProfileGrid(adminClient.db);
}

await runScript(async () => {
  await startBrowserStack(seedData);
  const args = ['test', '--config', 'test/screenshots', ...process.argv.slice(2)];
  return startTool('playwright', args).exited;
});
