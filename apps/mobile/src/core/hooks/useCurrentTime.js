import { MINUTE_MS } from '@podmoga/domain';
import { useEffect, useState } from 'react';

/**
 * @returns {number} Epoch milliseconds, updated every minute.
 */
export function useCurrentTime() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
