import { useSession } from '@podmoga/mobile/core/session/index.js';
import { useBlockedUsers } from '@podmoga/mobile/features/blocking/hooks/useBlockedUsers.js';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

/**
 * @returns {import('@podmoga/domain').SearchViewer} `nowMs` is when the screen last got the focus.
 */
export function useSearchViewer() {
  const { userId } = useSession();
  const { blockedUserIds } = useBlockedUsers();
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));
  return useMemo(() => ({ userId, blockedUserIds, nowMs }), [userId, blockedUserIds, nowMs]);
}
