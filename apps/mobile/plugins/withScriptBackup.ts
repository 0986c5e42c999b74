import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const withRuleFiles: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const sourceDirectory = path.join(projectRoot, 'plugins/backup-rules');
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await cp(sourceDirectory, outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);

const withRuleReferences: ConfigPlugin = config =>
  withAndroidManifest(config, manifestConfig => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    ).$;
    attributes['android:fullBackupContent'] = '@xml/backup_rules';
    attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

const withIosStorageBackup: ConfigPlugin = config =>
  withInfoPlist(config, plistConfig => {
    plistConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plistConfig;
  });

/** Keeps scripts inside the operating system's backup. */
export const withScriptBackup: ConfigPlugin = config =>
  withRuleFiles(withRuleReferences(withIosStorageBackup(config)));
