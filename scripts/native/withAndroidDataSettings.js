const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
/** AsyncStorage's default of 6 MB would fill up with years of history. */
const DATABASE_SIZE_MB = 200;

function createRulesXml() {
  const exclusions = DATA_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    ...['cloud-backup', 'device-transfer'].flatMap((tag) => [
      `  <${tag}>`,
      ...exclusions,
      `  </${tag}>`,
    ]),
    '</data-extraction-rules>\n',
  ].join('\n');
}

function withRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      writeFileSync(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), createRulesXml());
      return modConfig;
    },
  ]);
}

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another device. */
function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

function withDatabaseSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
}

/** Config plugin for the Android storage settings that the app config has no key for. */
module.exports = function withAndroidDataSettings(config) {
  return withPlugins(config, [withRulesFile, withRulesAttribute, withDatabaseSize]);
};
