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

/** Only a development build needs the network, to reach Metro. */
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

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

/** Writes `content` to `filePath`, which is relative to the generated android directory. */
function withAndroidFile(config, { filePath, content }) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const absolutePath = path.join(modConfig.modRequest.platformProjectRoot, filePath);
      mkdirSync(path.dirname(absolutePath), { recursive: true });
      writeFileSync(absolutePath, content);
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

/** Config plugin for the Android storage and privacy settings that the app config has no key for. */
module.exports = function withAndroidDataSettings(config) {
  return withPlugins(config, [
    [
      withAndroidFile,
      { filePath: `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`, content: createRulesXml() },
    ],
    [
      withAndroidFile,
      { filePath: 'app/src/release/AndroidManifest.xml', content: RELEASE_MANIFEST },
    ],
    withRulesAttribute,
    withDatabaseSize,
  ]);
};
