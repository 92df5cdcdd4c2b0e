import { useRef, useState } from 'react';

/**
 * Wraps a press handler so that further presses are ignored until its promise settles.
 * @param {(() => unknown) | undefined} onPress
 * @returns {{isPending: boolean, runPress: () => Promise<void>}}
 */
export function useAsyncPress(onPress) {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isPendingRef = useRef(false);

  async function runPress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress?.();
    if (typeof result?.then !== 'function') {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { isPending, runPress };
}
