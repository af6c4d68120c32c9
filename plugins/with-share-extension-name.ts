import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

/** expo-sharing has no option for the display name, which would be "expo-sharing-extension". */
const withShareExtensionName: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const plistPath = path.join(platformProjectRoot, 'expo-sharing-extension/Info.plist');
      const plist = await readFile(plistPath, 'utf8');
      await writeFile(plistPath, plist.replaceAll('$(PRODUCT_NAME)', modConfig.name));
      return modConfig;
    },
  ]);

export default withShareExtensionName;
