import { getEditDeadline } from '@podmoga/domain';
import { useFormat } from '@podmoga/mobile/core/format/index.js';

/**
 * @returns {(postedAtMs: number) => {date: string, time: string}} Formats the end of the edit window.
 */
export function useFormatEditDeadline() {
  const { formatDate, formatTime } = useFormat();
  return function formatEditDeadline(postedAtMs) {
    const deadlineMs = getEditDeadline(postedAtMs);
    return { date: formatDate(deadlineMs), time: formatTime(deadlineMs) };
  };
}
