// Writes the deployable functions package to dist/functions.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { assertProductionSources } from './lib/productionSources.js';
import { resolveRoot } from './lib/paths.js';
import { runScript } from './lib/runScript.js';

const NODE_VERSION = '24';
const OUTPUT_DIRECTORY = resolveRoot('dist/functions');

await runScript(async () => {
  const manifest = JSON.parse(await readFile(resolveRoot('apps/functions/package.json'), 'utf8'));
  // Cloud Functions cannot install a workspace package, so those are inlined.
  const dependencies = Object.fromEntries(
    Object.entries(manifest.dependencies).filter(([name]) => !name.startsWith('@podmoga/')),
  );

  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: resolveRoot(),
    entryPoints: ['apps/functions/src/index.js'],
    outfile: join(OUTPUT_DIRECTORY, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: `node${NODE_VERSION}`,
    external: Object.keys(dependencies),
    metafile: true,
  });
  assertProductionSources('The functions package', Object.keys(metafile.inputs));

  const { version } = manifest;
  const outputManifest = {
    name: 'podmoga-functions',
    version,
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies,
  };
  await writeFile(join(OUTPUT_DIRECTORY, 'package.json'), JSON.stringify(outputManifest, null, 2));
  console.log('Functions package: dist/functions');
});
