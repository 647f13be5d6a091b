const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app is in English, so Android must not mirror it on a phone set to a right-to-left language. */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
