const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/**
 * Extracts the code from the latest message to a contact.
 * @param {Array<{to: string, text: string}>} messages Recorded SMS and mail, oldest first.
 * @param {string} contact A normalized phone number or e-mail address.
 * @returns {string | undefined}
 */
export function findSignInCode(messages, contact) {
  return messages.findLast(({ to }) => to === contact)?.text.match(SIGN_IN_CODE_PATTERN)?.[0];
}
