import { constants } from 'node:os';

/** An expected failure, which is printed as its message with no stack trace. */
export class ScriptError extends Error {}

const cleanups = [];
let shutdown;

/**
 * Registers work to do when the script ends. Cleanups run in reverse order.
 * @param {() => unknown} cleanup
 */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

async function runCleanupsAndExit(exitCode) {
  while (cleanups.length > 0) await cleanups.pop()();
  process.exit(exitCode);
}

function shutDown(exitCode) {
  shutdown ??= runCleanupsAndExit(exitCode);
}

function reportFailure(error) {
  // Stopping a child process rejects whatever was waiting for it, which is not a new failure.
  if (!shutdown) console.error(error instanceof ScriptError ? error.message : error);
  shutDown(1);
}

/**
 * Runs a command's body, then its cleanups, whether it returns, throws or is interrupted.
 * @param {() => Promise<number | void>} main Resolves with the exit code, 0 by default.
 * @returns {Promise<void>}
 */
export async function runScript(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', reportFailure);
  try {
    shutDown((await main()) ?? 0);
  } catch (error) {
    reportFailure(error);
  }
}
