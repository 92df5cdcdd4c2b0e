import { ScriptError } from './runScript.js';

const NON_PRODUCTION_SOURCE = /^\/?(dev|test|apps\/mobile\/src\/testing)\//;

/**
 * Throws a ScriptError when a production artifact was built from development or test code.
 * @param {string} artifactName
 * @param {string[]} sourcePaths Relative to the repository root.
 */
export function assertProductionSources(artifactName, sourcePaths) {
  const offendingPaths = sourcePaths.filter((path) => NON_PRODUCTION_SOURCE.test(path));
  if (offendingPaths.length > 0) {
    throw new ScriptError(
      `${artifactName} contains development code: ${offendingPaths.join(', ')}`,
    );
  }
}
