import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import which from 'which';
import { resolveRoot } from './paths.js';
import { addCleanup, ScriptError } from './runScript.js';

/**
 * Finds a prerequisite on PATH, or throws a ScriptError that says how to get it.
 * @param {string[]} names Alternative names of the executable.
 * @param {string} advice
 * @returns {string} The executable's path.
 */
export function findExecutable(names, advice) {
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new ScriptError(`${names[0]} was not found on PATH. ${advice}`);
  return path;
}

/**
 * Spawns a child process that is interrupted and awaited when the script ends.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options] `env` extends this process's.
 * @returns {{
 *   child: import('node:child_process').ChildProcess,
 *   exited: Promise<number>,
 *   stop: () => Promise<void>
 * }} `exited` resolves with the exit code.
 */
export function startProcess(command, args, { env, ...options } = {}) {
  const child = spawn(command, args, {
    cwd: resolveRoot(),
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode ?? 1);

  async function stop() {
    if (!child.killed) child.kill('SIGINT');
    await exited;
  }

  addCleanup(stop);
  return { child, exited, stop };
}

/**
 * Starts the command-line tool of an installed package.
 * @param {string} name
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {ReturnType<typeof startProcess>}
 */
export function startTool(name, args, options) {
  return startProcess(resolveRoot('node_modules/.bin', name), args, options);
}

/**
 * Waits for a server with piped output to print its ready line. Its startup output is shown only
 * when it fails.
 * @param {ReturnType<typeof startProcess>} server
 * @param {object} options
 * @param {string} options.name
 * @param {string} options.readyText
 * @param {string} [options.failureText] Marks a failure that the server itself survives.
 * @param {(line: string) => void} options.onLog Receives the output that follows the ready line.
 * @returns {Promise<void>}
 */
export function waitUntilReady({ child, exited }, { name, readyText, failureText, onLog }) {
  const startupLines = [];
  let isReady = false;
  return new Promise((resolve, reject) => {
    const rejectWithLog = () =>
      reject(new ScriptError(`${name} did not start:\n${startupLines.join('\n')}`));

    function handleLine(line) {
      if (child.killed) return;
      if (isReady) return onLog(line);
      startupLines.push(line);
      if (!line.includes(readyText)) return;
      isReady = true;
      const hasFailed = failureText && startupLines.some((text) => text.includes(failureText));
      return hasFailed ? rejectWithLog() : resolve();
    }

    createInterface({ input: child.stdout }).on('line', handleLine);
    createInterface({ input: child.stderr }).on('line', handleLine);
    exited.then(rejectWithLog);
  });
}
