const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

/** Excluding `root` does not exclude the other domains. AsyncStorage is in `database`. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUDE_ELEMENTS = STORAGE_DOMAINS.map(
  (domain) => `    <exclude domain="${domain}" path="." />`,
).join('\n');

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

/** @param {import('expo/config-plugins').ExportedConfigWithProps} modConfig */
async function writeRulesResource(modConfig) {
  const outputDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(join(outputDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return modConfig;
}

/**
 * Excludes the app's data from device-to-device transfer, which ignores `allowBackup="false"` on
 * Android 12 and later.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutAndroidDataTransfer(config) {
  const configWithResource = withDangerousMod(config, ['android', writeRulesResource]);
  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
