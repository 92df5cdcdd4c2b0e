import { text } from 'node:stream/consumers';
import { resolveRoot } from './paths.js';
import { startTool, waitUntilReady } from './processes.js';
import { ScriptError } from './runScript.js';

function startExpo(workspace, args, env) {
  return startTool('expo', [...args, '--max-workers', '2'], {
    cwd: resolveRoot(workspace),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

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
  const exportArgs = ['export', '--output-dir', outputDirectory, ...args];
  const { child, exited } = startExpo(workspace, exportArgs, env);
  const [exitCode, ...output] = await Promise.all([exited, text(child.stdout), text(child.stderr)]);
  if (exitCode !== 0) throw new ScriptError(`Export of ${workspace} failed:\n${output.join('\n')}`);
}

/**
 * Starts an entry point's development server, and forwards its output once it listens.
 * @param {object} options
 * @param {string} options.workspace The entry point's directory, relative to the root.
 * @param {number} options.port
 * @param {Record<string, string>} options.env
 * @param {string} [options.lanAddress] Serves the local network instead of loopback.
 * @returns {Promise<{exited: Promise<number>}>}
 */
export async function startExpoServer({ workspace, port, env, lanAddress }) {
  const args = ['start', '--port', String(port), '--host', lanAddress ? 'lan' : 'localhost'];
  const server = startExpo(workspace, args, { ...env, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress });
  await waitUntilReady(server, { name: workspace, readyText: 'Waiting on', onLog: console.log });
  return server;
}
