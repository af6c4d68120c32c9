import { NativeDatePicker } from './DatePicker';
import { nativeDeviceAuthenticator } from './device-authenticator';
import { nativeFilePicker } from './file-picker';
import { nativeFileSharing } from './file-sharing';
import { nativeImageEditor } from './image-editor';
import { nativeFileStorage } from './native-file-storage';
import { nativeNotifier } from './notifier';
import { nativeSecureStorage } from './secure-storage';
import type { Services } from './services';
import { nativeSystemUi } from './system-ui';
import { nativeTextRecognizer } from './text-recognizer';

/** app.config.ts refuses to build a release whose `apiUrl` is not HTTPS. */
export function createNativeServices(apiUrl: string | undefined): Services {
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; see docs/device-checklist.md');
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    DatePicker: NativeDatePicker,
    deviceAuthenticator: nativeDeviceAuthenticator,
    filePicker: nativeFilePicker,
    fileSharing: nativeFileSharing,
    fileStorage: nativeFileStorage,
    imageEditor: nativeImageEditor,
    notifier: nativeNotifier,
    secureStorage: nativeSecureStorage,
    systemUi: nativeSystemUi,
    textRecognizer: nativeTextRecognizer,
  };
}
