import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Makes Google Play download ML Kit's text model at installation instead of at first use. */
const withTextRecognitionModel: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
      'com.google.mlkit.vision.DEPENDENCIES',
      'ocr',
    );
    return modConfig;
  });

export default withTextRecognitionModel;
