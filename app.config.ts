import type { ExpoConfig } from 'expo/config';

import permissionTexts from './assets/permission-texts.json';
import { version } from './package.json';

const APPLICATION_ID = 'au.com.paperbark.app';
const BRAND_COLOR = '#0E3F31';
const BRAND_COLOR_ON_DARK = '#6AD6A8';
const INCOMING_MIME_TYPES = ['image/*', 'application/pdf'];
const MAX_INCOMING_FILE_COUNT = 50;

const config: ExpoConfig = {
  name: 'Paperbark',
  slug: 'paperbark',
  scheme: 'paperbark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: permissionTexts,
  experiments: { typedRoutes: true, reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/logo-mark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...permissionTexts.en.ios,
      // A development build reaches Metro and the dev server over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so the project's plugins can change what the libraries add.
    ['./plugins/with-android-accent-color.ts', { light: BRAND_COLOR, dark: BRAND_COLOR_ON_DARK }],
    './plugins/with-data-extraction-rules.ts',
    './plugins/with-minimal-permissions.ts',
    './plugins/with-share-extension-name.ts',
    './plugins/with-stale-intent-filter.ts',
    './plugins/with-text-recognition-model.ts',
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: { ios: Object.keys(permissionTexts) } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo-mark.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          extensionBundleIdentifier: `${APPLICATION_ID}.share`,
          activationRule: {
            supportsImageWithMaxCount: MAX_INCOMING_FILE_COUNT,
            supportsFileWithMaxCount: MAX_INCOMING_FILE_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: INCOMING_MIME_TYPES,
          multipleShareMimeTypes: INCOMING_MIME_TYPES,
        },
      },
    ],
  ],
};

export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL in a release build, got "${apiUrl}"`);
  }
  return config;
}
