import { text } from 'node:stream/consumers';
import { resolveRoot } from './paths.js';
import { startTool } from './processes.js';
import { ScriptError } from './runScript.js';

/** Keeps the Expo CLI from calling Expo's servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs `expo export`, and prints its output only when it fails.
 * @param {object} options
 * @param {string} options.workspace The entry point's directory, relative to the root.
 * @param {string} options.outputDirectory
 * @param {string[]} options.args
 * @param {Record<string, string>} [options.env]
 * @returns {Promise<void>}
 */
export async function exportExpoApp({ workspace, outputDirectory, args, env }) {
  const { child, exited } = startTool(
    'expo',
    ['export', '--output-dir', outputDirectory, '--max-workers', '2', ...args],
    {
      cwd: resolveRoot(workspace),
      env: { ...EXPO_ENV, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const [exitCode, ...output] = await Promise.all([exited, text(child.stdout), text(child.stderr)]);
  if (exitCode !== 0) throw new ScriptError(`Export of ${workspace} failed:\n${output.join('\n')}`);
}
