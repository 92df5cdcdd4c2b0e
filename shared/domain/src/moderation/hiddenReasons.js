import { HIDDEN_REASON } from '../core/index.js';

/**
 * Sets or clears some causes of `hidden`, and keeps the others.
 * @param {string[]} hiddenReasons
 * @param {Record<string, boolean>} changes Whether each given `HIDDEN_REASON` applies.
 * @returns {{hidden: boolean, hiddenReasons: string[]}}
 */
export function buildHiddenFields(hiddenReasons, changes) {
  const reasons = Object.values(HIDDEN_REASON).filter(
    (reason) => changes[reason] ?? hiddenReasons.includes(reason),
  );
  return { hidden: reasons.length > 0, hiddenReasons: reasons };
}
