import { roundPoint } from '@podmoga/domain';
import { useAdapters } from '@podmoga/mobile/core/adapters/index.js';
import { useState } from 'react';

const POSITION_TIMEOUT_MS = 10_000;

/**
 * Reads the device's position on request and rounds it before anything else sees it.
 * @returns {{requestPoint: () => Promise<import('@podmoga/domain').Point | null>,
 *   failure: 'denied' | 'noFix' | null}} `failure` is why the last request gave `null`.
 */
export function useDevicePoint() {
  const { location } = useAdapters();
  const [failure, setFailure] = useState(null);

  async function requestPoint() {
    const { granted } = await location.requestPermission();
    if (!granted) {
      setFailure('denied');
      return null;
    }
    const position = await location.getPosition({ timeoutMs: POSITION_TIMEOUT_MS });
    setFailure(position ? null : 'noFix');
    return position && roundPoint(position);
  }

  return { requestPoint, failure };
}
