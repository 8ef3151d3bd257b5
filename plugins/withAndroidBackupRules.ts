import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

interface BackupRuleOptions {
  /** Relative to the documents directory. */
  excludedDirectories: string[];
}

/**
 * Android stops backing up an app whose data exceeds 25 MB, so large files are left out of the
 * cloud backup to keep the database in it. From Android 12 a device-to-device transfer copies them.
 */
const withAndroidBackupRules: ConfigPlugin<BackupRuleOptions> = (config, options) => {
  const exclude = options.excludedDirectories.map((directoryPath) => ({
    $: { domain: 'file', path: directoryPath },
  }));

  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await XML.writeXMLAsync({
        path: path.join(outputDirectory, 'backup_rules.xml'),
        xml: { 'full-backup-content': { exclude } },
      });
      await XML.writeXMLAsync({
        path: path.join(outputDirectory, 'data_extraction_rules.xml'),
        xml: { 'data-extraction-rules': { 'cloud-backup': { exclude } } },
      });
      return modConfig;
    },
  ]);
};

export default withAndroidBackupRules;
