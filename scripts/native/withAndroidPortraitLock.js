const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROPERTY_NAME = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/**
 * Android 16 ignores `orientation` on a display of 600 dp or more, such as an open foldable, unless
 * the app opts out. The camera outputs and the preview's crop require a portrait interface.
 */
module.exports = function withAndroidPortraitLock(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherProperties = (application.property ?? []).filter(
      (property) => property.$['android:name'] !== PROPERTY_NAME,
    );
    application.property = [
      ...otherProperties,
      { $: { 'android:name': PROPERTY_NAME, 'android:value': 'true' } },
    ];
    return modConfig;
  });
};
