/**
 * @returns {number}
 */
export function useUnreadConversationCount() {
  return 0;
}
