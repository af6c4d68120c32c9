import type { Services } from '@/src/device/services';

import { FakeDeviceAuthenticator } from './fake-device-authenticator';
import { FakeFilePicker } from './fake-file-picker';
import { FakeFileSharing } from './fake-file-sharing';
import { FakeImageEditor } from './fake-image-editor';
import { FakeNotifier } from './fake-notifier';
import { FakeSystemUi } from './fake-system-ui';
import { FakeTextRecognizer } from './fake-text-recognizer';
import { FakeDatePicker } from './FakeDatePicker';
import { InMemoryFileStorage } from './in-memory-file-storage';
import { InMemorySecureStorage } from './in-memory-secure-storage';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  const fileStorage = new InMemoryFileStorage();
  return {
    apiUrl: 'https://api.paperbark.test',
    DatePicker: FakeDatePicker,
    deviceAuthenticator: new FakeDeviceAuthenticator(),
    filePicker: new FakeFilePicker(fileStorage),
    fileSharing: new FakeFileSharing(),
    fileStorage,
    imageEditor: new FakeImageEditor(fileStorage),
    notifier: new FakeNotifier(),
    secureStorage: new InMemorySecureStorage(),
    systemUi: new FakeSystemUi(),
    textRecognizer: new FakeTextRecognizer(),
  } satisfies Services;
}
