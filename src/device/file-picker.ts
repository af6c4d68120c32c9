import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { trackSystemScreen } from './system-screens';

/** A temporary file. Its name may not match its content, so callers inspect the bytes. */
export interface PickedFile {
  uri: string;
  name: string | null;
}

export type CameraResult = { status: 'denied' } | { status: 'granted'; files: PickedFile[] };

/** Each picker resolves with no files when the user cancels. */
export interface FilePicker {
  takePhoto: () => Promise<CameraResult>;
  pickPhotos: () => Promise<PickedFile[]>;
  pickFiles: () => Promise<PickedFile[]>;
  /** Returns the picked photos that have not been deleted, also those of an earlier process. */
  getPendingPhotos: () => PickedFile[];
  /** Deletes those of `files` that are pending photos. */
  deletePendingPhotos: (files: PickedFile[]) => void;
  /**
   * Reloads the app if a picker has not returned. When Android destroys the activity behind a
   * picker, that call never settles, and the native module ignores every later one.
   */
  reloadAppIfBlocked: () => Promise<void>;
}

const FILE_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'];

// At full quality the picker copies each photo without decoding it. ImageEditor compresses it.
const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

let isPickerOpen = false;

async function trackPicker<Result>(openPicker: () => Promise<Result>): Promise<Result> {
  isPickerOpen = true;
  try {
    return await trackSystemScreen(openPicker);
  } finally {
    isPickerOpen = false;
  }
}

/**
 * Android's camera app writes to this directory itself. `getPendingResultAsync` is no substitute:
 * Expo saves the state that it needs in onDestroy, which does not run when a process is killed.
 */
function listPhotoFiles(): File[] {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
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
  takePhoto: () => trackPicker(launchCamera),

  async pickPhotos() {
    const { assets } = await trackPicker(() =>
      ImagePicker.launchImageLibraryAsync({
        ...PHOTO_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    );
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
  },

  async pickFiles() {
    const { assets } = await trackPicker(() =>
      getDocumentAsync({ type: FILE_TYPES, multiple: true, copyToCacheDirectory: true }),
    );
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },

  getPendingPhotos: () =>
    listPhotoFiles()
      // The camera's file exists, and is empty, before a photo is taken.
      .filter(({ size }) => size > 0)
      .sort((first, second) => (first.lastModified ?? 0) - (second.lastModified ?? 0))
      .map(({ uri }) => ({ uri, name: null })),

  deletePendingPhotos: (files) =>
    listPhotoFiles()
      .filter((photo) => files.some(({ uri }) => new File(uri).name === photo.name))
      .forEach((photo) => photo.delete()),

  async reloadAppIfBlocked() {
    if (isPickerOpen) await reloadAppAsync('A picker outlived its activity');
  },
};
