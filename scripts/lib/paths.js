import { resolve } from 'node:path';

/**
 * Resolves a path against the repository root.
 * @param {...string} segments
 * @returns {string}
 */
export function resolveRoot(...segments) {
  return resolve(import.meta.dirname, '../..', ...segments);
}
