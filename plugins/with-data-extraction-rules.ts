import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RESOURCE_NAME = 'data_extraction_rules';

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(projectRoot, 'plugins', `${RESOURCE_NAME}.xml`),
        path.join(platformProjectRoot, 'app/src/main/res/xml', `${RESOURCE_NAME}.xml`),
      );
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` stops cloud backups but not transfers to a new phone. */
const withDataExtractionRules: ConfigPlugin = (config) =>
  withPlugins(config, [withRulesResource, withRulesAttribute]);

export default withDataExtractionRules;
