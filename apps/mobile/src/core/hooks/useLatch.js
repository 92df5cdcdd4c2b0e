import { useState } from 'react';

/**
 * @param {boolean} condition
 * @returns {boolean} Whether `condition` has been true in any render so far.
 */
export function useLatch(condition) {
  const [isLatched, setIsLatched] = useState(condition);
  if (condition && !isLatched) setIsLatched(true);
  return isLatched;
}
