import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

// DETECT_SCREEN_CAPTURE must stay: expo-screen-capture needs it to start on Android 14.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The system pickers need no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // Dependencies of expo-notifications add push messaging, install referrers and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-image-picker needs the storage permission for the camera only up to Android 9 (API 28). */
const withLegacyStorageLimit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, {
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        });
      }
    }
    return modConfig;
  });

/** expo-notifications adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withMinimalPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_ANDROID_PERMISSIONS],
    withLegacyStorageLimit,
    withoutPushEntitlement,
  ]);

export default withMinimalPermissions;
