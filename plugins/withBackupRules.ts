import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** AsyncStorage is in the `database` domain, and expo-sqlite's file is under `files/SQLite`. */
const RECORD_RULES = '<include domain="database" path="."/><include domain="file" path="SQLite"/>';
const MEDIA_RULES = '<include domain="file" path="items"/>';

const ANDROID_RULES_BY_NAME = {
  dogear_backup_rules: `<full-backup-content>${RECORD_RULES}</full-backup-content>`,
  dogear_data_extraction_rules:
    `<data-extraction-rules><cloud-backup>${RECORD_RULES}</cloud-backup>` +
    `<device-transfer>${RECORD_RULES}${MEDIA_RULES}</device-transfer></data-extraction-rules>`,
};

const EXCLUDE_DIRECTORIES_SWIFT = `    for name in ["items", "models"] {
      var directory = URL.documentsDirectory.appending(path: name, directoryHint: .isDirectory)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(values)
    }`;

const withAndroidRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      for (const [name, rules] of Object.entries(ANDROID_RULES_BY_NAME)) {
        await writeFile(join(directory, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return modConfig;
    },
  ]);

const withAndroidRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/dogear_backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/dogear_data_extraction_rules';
    return manifestConfig;
  });

const withIosRecordBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plistConfig;
  });

const withIosExcludedDirectories: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUDE_DIRECTORIES_SWIFT,
      tag: 'backup-rules',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });

/** Cloud backups hold records and transcripts, but no media or model. Android's phone-to-phone transfer adds media. */
const withBackupRules: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAndroidRuleFiles,
    withAndroidRuleAttributes,
    withIosRecordBackup,
    withIosExcludedDirectories,
  ]);

export default withBackupRules;
