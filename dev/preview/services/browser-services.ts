import type { DeviceAuthenticator } from '@/src/device/device-authenticator';
import type { SecureStorage } from '@/src/device/secure-storage';
import type { Services } from '@/src/device/services';
import type { SystemUi } from '@/src/device/system-ui';

import { browserFilePicker } from './browser-file-picker';
import { createBrowserFileSharing } from './browser-file-sharing';
import { browserFileStorage } from './browser-file-storage';
import { browserImageEditor } from './browser-image-editor';
import { createBrowserNotifier } from './browser-notifier';
import { createBrowserTextRecognizer } from './browser-text-recognizer';
import { BrowserDatePicker } from './BrowserDatePicker';

const deviceAuthenticator: DeviceAuthenticator = {
  isAvailable: () => Promise.resolve(true),
  authenticateUser: (promptMessage) => Promise.resolve(window.confirm(promptMessage)),
};

const secureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`secure:${key}`)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(`secure:${key}`, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(`secure:${key}`)),
};

const systemUi: SystemUi = {
  openAppSettings: () =>
    Promise.resolve(window.alert('Change permissions in the site settings, in the address bar.')),
  setColorScheme: (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
  // A browser has no app switcher, and its dialogs do not send the page to the background.
  setAppSwitcherProtection: () => Promise.resolve(),
  isSystemScreenOpen: () => false,
};

export function createBrowserServices(apiUrl: string): Services {
  return {
    apiUrl,
    DatePicker: BrowserDatePicker,
    deviceAuthenticator,
    filePicker: browserFilePicker,
    fileSharing: createBrowserFileSharing(),
    fileStorage: browserFileStorage,
    imageEditor: browserImageEditor,
    notifier: createBrowserNotifier(),
    secureStorage,
    systemUi,
    textRecognizer: createBrowserTextRecognizer(),
  };
}
