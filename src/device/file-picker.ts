import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { trackSystemScreen } from './system-screens';

/** A temporary file. Its name may not match its content, so callers inspect the bytes. */
export interface PickedFile {
  uri: string;
  name: string | null;
}

export type CameraResult = { status: 'denied' } | { status: 'granted'; files: PickedFile[] };

/** Each method resolves with no files when the user cancels. */
export interface FilePicker {
  takePhoto: () => Promise<CameraResult>;
  pickPhotos: () => Promise<PickedFile[]>;
  pickFiles: () => Promise<PickedFile[]>;
  /** Resolves to the photos that were being picked when Android ended the app's process. */
  getPendingPhotos: () => Promise<PickedFile[]>;
}

const FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];

// At full quality the picker copies each photo without decoding it. ImageEditor compresses it.
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}

async function launchCamera(): Promise<CameraResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) {
    return { status: 'denied' };
  }
  try {
    const { assets } = await ImagePicker.launchCameraAsync(PHOTO_OPTIONS);
    // A new photo's file name is a UUID, which means nothing to the user.
    return { status: 'granted', files: (assets ?? []).map(({ uri }) => ({ uri, name: null })) };
  } catch (error) {
    // Android 9 and earlier also ask for the storage permission when the camera launches.
    if (
      error instanceof Error &&
      'code' in error &&
      error.code === 'ERR_USER_REJECTED_PERMISSIONS'
    ) {
      return { status: 'denied' };
    }
    throw error;
  }
}

export const nativeFilePicker: FilePicker = {
  takePhoto: () => trackSystemScreen(launchCamera),

  async pickPhotos() {
    const result = await trackSystemScreen(() =>
      ImagePicker.launchImageLibraryAsync({
        ...PHOTO_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    );
    return toPickedPhotos(result);
  },

  async pickFiles() {
    const { assets } = await trackSystemScreen(() =>
      getDocumentAsync({ type: FILE_TYPES, multiple: true, copyToCacheDirectory: true }),
    );
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },

  async getPendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhotos(result) : [];
  },
};
