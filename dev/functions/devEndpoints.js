import { DEV_SETTINGS } from './settings.js';

/**
 * Calls an endpoint of `createDevFunctions` in the emulator that `startEmulators` started.
 * @param {string} path The endpoint's name with its query.
 * @returns {Promise<object>}
 */
export async function callDevEndpoint(path) {
  const { FUNCTIONS_EMULATOR_HOST, GCLOUD_PROJECT } = process.env;
  const url = `http://${FUNCTIONS_EMULATOR_HOST}/${GCLOUD_PROJECT}/${DEV_SETTINGS.region}/${path}`;
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) throw new Error(`${path} failed with HTTP ${response.status}`);
  return response.json();
}
