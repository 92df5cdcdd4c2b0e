import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles, withPlugins } =
  configPlugins;

const RESOURCE_NAME = 'colorAccent';

function createColorMod(value) {
  return (config) => {
    AndroidConfig.Colors.assignColorValue(config.modResults, { name: RESOURCE_NAME, value });
    return config;
  };
}

function setThemeAttribute(config) {
  AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: RESOURCE_NAME,
    value: `@color/${RESOURCE_NAME}`,
  });
  return config;
}

/**
 * A config plugin that colours Android's date and time dialogs and text selection, which are
 * otherwise AppCompat's teal.
 * @param {import('expo/config').ExpoConfig} config
 * @param {{light: string, dark: string}} colors
 * @returns {import('expo/config').ExpoConfig}
 */
export function withAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, setThemeAttribute],
  ]);
}
