import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const { ensureToolsAvailable, getMainApplicationOrThrow, removeMetaDataItemFromMainApplication } =
  AndroidConfig.Manifest;

const META_DATA_ATTRIBUTES = {
  'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
  'android:value': 'ocr',
  // expo-dev-launcher sets another value in debug builds, which the manifest merger would reject.
  'tools:replace': 'android:value',
};

/** Makes Google Play download ML Kit's text model at installation instead of at first use. */
const withTextRecognitionModel: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
    removeMetaDataItemFromMainApplication(application, META_DATA_ATTRIBUTES['android:name']);
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: META_DATA_ATTRIBUTES }];
    return modConfig;
  });

export default withTextRecognitionModel;
