/** The settings of functions in development and in tests. */
export const DEV_SETTINGS = { region: 'europe-west1', codeSecret: 'development-only' };
