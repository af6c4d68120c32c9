import { execFileSync } from 'node:child_process';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import permissionTexts from '@/assets/permission-texts.json';

interface NativeProjects {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: object };
}

function introspectReleaseConfig(apiUrl: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  return (JSON.parse(output) as { _internal: { modResults: NativeProjects } })._internal.modResults;
}

const { android, ios } = introspectReleaseConfig('https://api.paperbark.test');

it('refuses a release build whose API URL is not HTTPS', () => {
  expect(() => introspectReleaseConfig('http://api.paperbark.test')).toThrow(
    'EXPO_PUBLIC_API_URL must be an HTTPS URL',
  );
});

describe('Android', () => {
  const { manifest } = android.manifest;
  const application = manifest.application?.[0];
  const permissions = (manifest['uses-permission'] ?? []).map(({ $ }) => $);

  function getPermissionNames({ isBlocked }: { isBlocked: boolean }) {
    return permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === isBlocked)
      .map((permission) => permission['android:name'].replace('android.permission.', ''))
      .sort();
  }

  function getIntentFilterData(actionName: string) {
    return application?.activity?.[0]?.['intent-filter']
      ?.find(
        ({ action }) => action?.[0]?.$['android:name'] === `android.intent.action.${actionName}`,
      )
      ?.data?.map(({ $ }) => $);
  }

  it('declares only permissions that the app uses', () => {
    expect(getPermissionNames({ isBlocked: false })).toEqual([
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES', 'RECORD_AUDIO'])(
    'stops libraries from adding %s',
    (name) => {
      expect(getPermissionNames({ isBlocked: true })).toContain(name);
    },
  );

  it.each(['CAMERA', 'DETECT_SCREEN_CAPTURE', 'POST_NOTIFICATIONS'])(
    'lets libraries add %s',
    (name) => {
      expect(getPermissionNames({ isBlocked: true })).not.toContain(name);
    },
  );

  it('limits the storage permission to Android 9 and earlier', () => {
    expect(permissions).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    );
  });

  it('excludes app data from backups and device transfers', () => {
    expect(application?.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('downloads the text recognition model at installation', () => {
    expect(application?.['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
        'android:value': 'ocr',
        'tools:replace': 'android:value',
      },
    });
  });

  it.each(['SEND', 'SEND_MULTIPLE'])('receives images and PDFs through %s', (actionName) => {
    expect(getIntentFilterData(actionName)).toEqual([
      { 'android:mimeType': 'image/*' },
      { 'android:mimeType': 'application/pdf' },
    ]);
  });

  it('opens paperbark links', () => {
    expect(getIntentFilterData('VIEW')).toEqual([{ 'android:scheme': 'paperbark' }]);
  });
});

describe('iOS', () => {
  it("keeps the app's permission texts over the libraries' defaults", () => {
    expect(ios.infoPlist).toMatchObject(permissionTexts.en.ios);
  });

  it.each(['zh-Hans', 'vi'] as const)('translates every permission text into %s', (language) => {
    expect(Object.keys(permissionTexts[language].ios)).toEqual(Object.keys(permissionTexts.en.ios));
  });

  it('does not ask for the microphone', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it("has the share extension's app group as its only entitlement", () => {
    expect(ios.entitlements).toEqual({
      'com.apple.security.application-groups': [ios.infoPlist.ExpoShareIntoAppGroupId],
    });
  });

  it('opens paperbark links', () => {
    expect(ios.infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain('paperbark');
  });
});
