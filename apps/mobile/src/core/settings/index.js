import { createContext, useContext } from 'react';

/**
 * @typedef {object} Settings
 * @property {string} functionsUrl Without a trailing slash.
 * @property {string} supportEmail
 * @property {string} appVersion
 */

/** Holds the entry point's `Settings`. */
export const SettingsContext = createContext(null);

/**
 * @returns {Settings}
 */
export function useSettings() {
  return useContext(SettingsContext);
}
