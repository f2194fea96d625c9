const { withAndroidManifest, withInfoPlist, withPlugins } = require('expo/config-plugins');

const COMMON_SCHEMES = ['http', 'https', 'mailto', 'tel'];
const ANDROID_SCHEMES = [...COMMON_SCHEMES, 'geo'];
const IOS_SCHEMES = [...COMMON_SCHEMES, 'maps'];

function createViewIntent(scheme) {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    data: [{ $: { 'android:scheme': scheme } }],
  };
}

function withAndroidQueries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const [queries] = modConfig.modResults.manifest.queries;
    const declaredSchemes = queries.intent.map((intent) => intent.data?.[0].$['android:scheme']);
    const missingSchemes = ANDROID_SCHEMES.filter((scheme) => !declaredSchemes.includes(scheme));
    queries.intent.push(...missingSchemes.map(createViewIntent));
    return modConfig;
  });
}

function withIosQueries(config) {
  return withInfoPlist(config, (modConfig) => {
    const declaredSchemes = modConfig.modResults.LSApplicationQueriesSchemes ?? [];
    modConfig.modResults.LSApplicationQueriesSchemes = [...new Set([...declaredSchemes, ...IOS_SCHEMES])];
    return modConfig;
  });
}

/** Declares the schemes that the app opens. `Linking.canOpenURL` is reliable only for a declared scheme. */
module.exports = function withUrlSchemes(config) {
  return withPlugins(config, [withAndroidQueries, withIosQueries]);
};
