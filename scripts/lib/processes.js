import { spawn } from 'node:child_process';
import { once } from 'node:events';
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
