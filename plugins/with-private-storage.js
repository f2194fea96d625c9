const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const withAndroidSourceFile = require('./with-android-source-file');

// The default of 6 MB could not hold the largest backup that the app accepts.
const DATABASE_SIZE_IN_MB = '64';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('\n    ');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
    ${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// From Android 12, `allowBackup: false` does not stop a device-to-device transfer.
function withDataExtractionRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

function withIosBackupExclusion(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });
}

function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_IN_MB,
    );
    return modConfig;
  });
}

/** Configures AsyncStorage: excluded from system backups and transfers, and large enough for any import. */
module.exports = function withPrivateStorage(config) {
  return withPlugins(config, [
    [withAndroidSourceFile, { relativePath: `main/res/xml/${RULES_RESOURCE_NAME}.xml`, contents: RULES_XML }],
    withDataExtractionRules,
    withIosBackupExclusion,
    withDatabaseSize,
  ]);
};
