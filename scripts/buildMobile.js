// Writes the Hermes bundles of the production entry point to apps/mobile/dist.
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { exportExpoApp } from './lib/expo.js';
import { resolveRoot } from './lib/paths.js';
import { assertProductionSources } from './lib/productionSources.js';
import { runScript, ScriptError } from './lib/runScript.js';

const PLATFORMS = ['ios', 'android'];
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7.5;
const OUTPUT_DIRECTORY = resolveRoot('apps/mobile/dist');

async function readJson(path) {
  return JSON.parse(await readFile(path, 'utf8'));
}

async function checkBundle(platform, bundlePath) {
  const sizeMb = (await stat(bundlePath)).size / BYTES_PER_MB;
  console.log(`${platform} bundle: ${sizeMb.toFixed(2)} MB`);
  const { sources } = await readJson(`${bundlePath}.map`);
  assertProductionSources(`The ${platform} bundle`, sources);
  if (sizeMb > MAX_BUNDLE_MB) {
    throw new ScriptError(`The ${platform} bundle exceeds the limit of ${MAX_BUNDLE_MB} MB.`);
  }
}

await runScript(async () => {
  await exportExpoApp({
    workspace: 'apps/mobile',
    outputDirectory: OUTPUT_DIRECTORY,
    args: ['--source-maps', ...PLATFORMS.flatMap((platform) => ['--platform', platform])],
    // Settings reach the app through its manifest, so the example values affect no bundle.
    env: parseEnv(await readFile(resolveRoot('apps/mobile/.env.example'), 'utf8')),
  });
  const { fileMetadata } = await readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of PLATFORMS) {
    await checkBundle(platform, join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  }
});
