const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');

// "sharedpref" is left out: it holds expo-secure-store's values, which only this phone can decrypt.
function includeLibrary(attributes = '') {
  return ['file', 'database']
    .map((domain) => `<include domain="${domain}" path="."${attributes}/>`)
    .join('');
}

const RULES_BY_RESOURCE_PATH = {
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_EVERYTHING}</cloud-backup>
  <device-transfer>${includeLibrary()}</device-transfer>
</data-extraction-rules>`,
  // Android 9 to 11.
  'xml-v28/backup_rules.xml': `<full-backup-content>
  ${includeLibrary(' requireFlags="deviceToDeviceTransfer"')}
</full-backup-content>`,
  // Earlier versions cannot tell a transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>${EXCLUDE_EVERYTHING}</full-backup-content>`,
};

/**
 * Keeps the app's data out of Android's cloud backup and lets it move from phone to phone.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutCloudBackup(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const [resourcePath, rules] of Object.entries(RULES_BY_RESOURCE_PATH)) {
        const filePath = path.join(platformProjectRoot, 'app/src/main/res', resourcePath);
        await mkdir(path.dirname(filePath), { recursive: true });
        await writeFile(filePath, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      // Before Android 12, "false" would turn the transfer off too.
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    return modConfig;
  });
};
