import type { ComponentType } from 'react';

import { createRequiredContext } from '@/src/shared/lib/required-context';

import type { DatePickerProps } from './DatePicker';
import type { DeviceAuthenticator } from './device-authenticator';
import type { FilePicker } from './file-picker';
import type { FileSharing } from './file-sharing';
import type { FileStorage } from './file-storage';
import type { ImageEditor } from './image-editor';
import type { Notifier } from './notifier';
import type { SecureStorage } from './secure-storage';
import type { SystemUi } from './system-ui';
import type { TextRecognizer } from './text-recognizer';

/** Everything that an entry point selects and passes to the app. */
export interface Services {
  apiUrl: string;
  DatePicker: ComponentType<DatePickerProps>;
  deviceAuthenticator: DeviceAuthenticator;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  fileStorage: FileStorage;
  imageEditor: ImageEditor;
  notifier: Notifier;
  secureStorage: SecureStorage;
  systemUi: SystemUi;
  textRecognizer: TextRecognizer;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
