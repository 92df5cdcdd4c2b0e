/** Chromium logs every 4xx response, which is how a function reports an expected domain error. */
const CLIENT_ERROR_RESPONSE = /Failed to load resource: .* status of 4\d\d/;

/** react-native-modal listens for Android's back button, which react-native-web reports. */
const BACK_HANDLER_NOTICE = /^BackHandler is not supported on web/;

/** What Chromium and the Firestore SDK log while a test holds the device offline. */
export const OFFLINE_ERRORS =
  /net::ERR_INTERNET_DISCONNECTED|Could not reach Cloud Firestore backend/;

/**
 * Collects the console errors and uncaught exceptions of a test's pages.
 * @returns {{
 *   watch: (page: import('@playwright/test').Page) => void,
 *   allow: (pattern: RegExp) => void,
 *   getUnexpected: () => string[]
 * }}
 */
export function createConsoleErrorLog() {
  const errors = [];
  const allowedPatterns = [BACK_HANDLER_NOTICE];

  function recordMessage(message) {
    if (message.type() !== 'error') return;
    const { url } = message.location();
    const isFromFunction = url.includes(process.env.FUNCTIONS_EMULATOR_HOST);
    if (isFromFunction && CLIENT_ERROR_RESPONSE.test(message.text())) return;
    errors.push(`${message.text()} (${url})`);
  }

  return {
    watch(page) {
      page.on('console', recordMessage);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    },
    allow: (pattern) => allowedPatterns.push(pattern),
    getUnexpected: () =>
      errors.filter((text) => !allowedPatterns.some((pattern) => pattern.test(text))),
  };
}
