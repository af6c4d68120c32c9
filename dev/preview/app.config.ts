import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Paperbark',
  slug: 'paperbark-preview',
  scheme: 'paperbark',
  version,
  platforms: ['web'],
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { reactCompiler: true },
};

export default config;
