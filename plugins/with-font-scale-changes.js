const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Without it, a change of the system font size recreates the activity, and the user loses the open screens. */
module.exports = function withFontScaleChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = new Set([...attributes['android:configChanges'].split('|'), 'fontScale']);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });
};
