import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createAdminClient } from '@podmoga/dev-seed/adminClient.js';
import { storeCities } from '@podmoga/functions/core/storeCities.js';
import express from 'express';
import { startEmulators } from './emulators.js';
import { exportExpoApp } from './expo.js';
import { resolveRoot } from './paths.js';
import { getTestPorts, LOOPBACK_HOST } from './ports.js';
import { findExecutable } from './processes.js';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PREVIEW_DIRECTORY = resolveRoot('dev/preview/dist');

/**
 * Exports and serves the preview, and starts all emulators, for Playwright to run against.
 * @param {(context: {db: object, auth: object}) => Promise<void>} [seedData]
 * @returns {Promise<void>}
 */
export async function startBrowserStack(seedData) {
  process.env.CHROMIUM_PATH ??= findExecutable(CHROMIUM_NAMES, 'Install it, or set CHROMIUM_PATH.');
  mkdirSync(resolveRoot('test-results'), { recursive: true });
  const emulatorLog = createWriteStream(resolveRoot('test-results/emulators.log'));

  async function startBackend() {
    const emulators = await startEmulators({
      only: ['auth', 'firestore', 'functions'],
      onLog: (line) => emulatorLog.write(`${line}\n`),
    });
    const adminClient = createAdminClient();
    await storeCities(adminClient.db);
    if (seedData) await emulators.runWithoutTriggers(() => seedData(adminClient));
  }

  await Promise.all([
    startBackend(),
    exportExpoApp({
      workspace: 'dev/preview',
      outputDirectory: PREVIEW_DIRECTORY,
      args: ['--platform', 'web', '--no-minify'],
    }),
  ]);

  const port = getTestPorts().preview;
  const server = express().use(express.static(PREVIEW_DIRECTORY));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  process.env.PREVIEW_URL = `http://${LOOPBACK_HOST}:${port}`;
}
