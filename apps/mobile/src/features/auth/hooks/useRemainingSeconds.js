import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

function getRemainingSeconds(endTimeMs) {
  return Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1000));
}

/**
 * Counts down by the clock, so time spent in the background counts too.
 * @param {number} endTimeMs Remount the component to count to another time.
 * @returns {number}
 */
export function useRemainingSeconds(endTimeMs) {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(endTimeMs));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(getRemainingSeconds(endTimeMs)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endTimeMs]);
  return seconds;
}
