import { COLLECTION } from '@podmoga/domain';

function getEmulatorAddresses() {
  const parsePort = (address) => Number(address.split(':')[1]);
  return {
    host: process.env.FIRESTORE_EMULATOR_HOST.split(':')[0],
    authPort: parsePort(process.env.FIREBASE_AUTH_EMULATOR_HOST),
    firestorePort: parsePort(process.env.FIRESTORE_EMULATOR_HOST),
    functionsPort: parsePort(process.env.FUNCTIONS_EMULATOR_HOST),
  };
}

/**
 * Loads the preview on a fake device.
 * @param {import('@playwright/test').Page} page
 * @param {object} deviceState Initial fields of `globalThis.podmogaPreview`.
 * @returns {Promise<void>}
 */
export async function loadPreview(page, deviceState) {
  await page.addInitScript((state) => (globalThis.podmogaPreview = state), {
    ...getEmulatorAddresses(),
    ...deviceState,
  });
  await page.goto('/');
}

/**
 * Signs a stored user in without the code screens. The account takes the device's language.
 * @param {import('@playwright/test').Page} page
 * @param {{db: object, auth: object}} admin
 * @param {{userId: string, language: string}} account
 * @returns {Promise<void>}
 */
export async function signIn(page, { db, auth }, { userId, language }) {
  await db.collection(COLLECTION.USERS).doc(userId).update({ language });
  await page.waitForFunction(() => globalThis.podmogaPreview.signInWithCustomToken);
  await page.evaluate(
    async (token) => void (await globalThis.podmogaPreview.signInWithCustomToken(token)),
    await auth.createCustomToken(userId),
  );
}
