import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Paperbark',
  slug: 'paperbark-preview',
  scheme: 'paperbark',
  version,
  platforms: ['web'],
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};

export default config;
