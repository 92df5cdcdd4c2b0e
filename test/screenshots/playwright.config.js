import { defineConfig } from '@playwright/test';
import { BASE_CONFIG } from '@podmoga/test/e2e/support/baseConfig.js';

// Loading, error and offline states come from shared components, so one variant shows them.
const testIgnore = 'states.spec.js';

export default defineConfig(BASE_CONFIG, {
  outputDir: '../../test-results/screenshots',
  // The variants share the demo accounts, and an account holds one language at a time.
  workers: 1,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'ru-light' },
    { name: 'dark', testIgnore, use: { colorScheme: 'dark' } },
    { name: 'narrow', testIgnore, use: { viewport: { width: 320, height: 640 } } },
    { name: 'large-font', testIgnore, use: { fontScale: 2 } },
    { name: 'en', testIgnore, use: { language: 'en', locale: 'en-GB' } },
  ],
});
