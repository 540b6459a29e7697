const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const HANDLED_CHANGES = ['fontScale', 'density'];

/**
 * Keeps Android from recreating the activity when the font or display size changes.
 * expo-image-picker registers its launchers once, and they fail on a recreated activity.
 */
module.exports = function withConfigChanges(appConfig) {
  return withAndroidManifest(appConfig, (config) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
    const changes = [...attributes['android:configChanges'].split('|'), ...HANDLED_CHANGES];
    attributes['android:configChanges'] = [...new Set(changes)].join('|');
    return config;
  });
};
