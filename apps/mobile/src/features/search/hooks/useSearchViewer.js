import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

const blockedUserIds = [];

/**
 * @returns {import('@podmoga/domain').SearchViewer} `nowMs` is when the screen last got the focus.
 */
export function useSearchViewer() {
  const { userId } = useSession();
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));
  return useMemo(() => ({ userId, blockedUserIds, nowMs }), [userId, nowMs]);
}
