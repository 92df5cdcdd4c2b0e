/**
 * Creates a clock that starts at the real time and moves only when told to.
 * @returns {{
 *   now: () => number,
 *   set: (time: number | string | Date) => void,
 *   advance: (durationMs: number) => void
 * }}
 */
export function createTestClock() {
  let nowMs = Date.now();
  return {
    now: () => nowMs,
    set(time) {
      nowMs = new Date(time).getTime();
    },
    advance(durationMs) {
      nowMs += durationMs;
    },
  };
}
