const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const RESOURCE_NAME = 'data_extraction_rules';

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const fileName = `${RESOURCE_NAME}.xml`;
      const { platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(__dirname, fileName),
        path.join(platformProjectRoot, 'app/src/main/res/xml', fileName),
      );
      return modConfig;
    },
  ]);
}

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

/** From Android 12, `allowBackup: false` no longer prevents device-to-device transfer. */
module.exports = function withDataExtractionRules(config) {
  return withRulesAttribute(withRulesResource(config));
};
