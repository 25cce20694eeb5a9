const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const union = require("lodash/union");

const CONFIG_CHANGES = ["fontScale", "layoutDirection", "locale", "navigation"];

/**
 * Keeps the activity when the system's text size or language changes, or a keyboard is attached.
 * expo-speech shuts its engine down with the activity, and has no voice until the process restarts.
 */
module.exports = function withAndroidConfigChanges(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
    const defaultChanges = attributes["android:configChanges"].split("|");
    attributes["android:configChanges"] = union(defaultChanges, CONFIG_CHANGES).join("|");
    return config;
  });
};
