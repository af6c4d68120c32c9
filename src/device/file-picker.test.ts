import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { nativeFilePicker } from './file-picker';
import { isSystemScreenOpen } from './system-screens';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const imagePicker = jest.mocked(ImagePicker);
const CANCELLATION = { canceled: true, assets: null } as const;
const PHOTO_URI = 'file:///cache/1.heic';
const PHOTO_RESULT: ImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [{ uri: PHOTO_URI, fileName: 'IMG_1.heic', width: 3, height: 4 }],
};

function setCameraPermission(granted: boolean) {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

beforeEach(() => {
  setCameraPermission(true);
  imagePicker.launchCameraAsync.mockResolvedValue(CANCELLATION);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLATION);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLATION);
});

it('returns a camera photo without its generated name', async () => {
  imagePicker.launchCameraAsync.mockResolvedValue(PHOTO_RESULT);

  expect(await nativeFilePicker.takePhoto()).toEqual({
    status: 'granted',
    files: [{ uri: PHOTO_URI, name: null }],
  });
});

it('reports a denied camera permission', async () => {
  setCameraPermission(false);

  expect(await nativeFilePicker.takePhoto()).toEqual({ status: 'denied' });
});

it('reports a permission that is denied as the camera launches', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await nativeFilePicker.takePhoto()).toEqual({ status: 'denied' });
});

it('rejects when the camera fails for another reason', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera app'));

  await expect(nativeFilePicker.takePhoto()).rejects.toThrow('No camera app');
});

it('picks library photos while the camera is denied', async () => {
  setCameraPermission(false);
  imagePicker.launchImageLibraryAsync.mockResolvedValue(PHOTO_RESULT);

  expect(await nativeFilePicker.pickPhotos()).toEqual([{ uri: PHOTO_URI, name: 'IMG_1.heic' }]);
});

it('returns picked files with their original names', async () => {
  const file = { uri: 'file:///cache/2.PDF', name: 'Café #1.PDF' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...file, lastModified: 0 }] });

  expect(await nativeFilePicker.pickFiles()).toEqual([file]);
});

it.each(['pickPhotos', 'pickFiles'] as const)(
  '%s returns no files when cancelled',
  async (method) => {
    expect(await nativeFilePicker[method]()).toEqual([]);
  },
);

it.each(['takePhoto', 'pickPhotos', 'pickFiles'] as const)(
  '%s counts as a system screen',
  async (method) => {
    const picking = nativeFilePicker[method]();
    const isOpenWhilePicking = isSystemScreenOpen();
    await picking;

    expect(isOpenWhilePicking).toBe(true);
  },
);

describe('pending photos', () => {
  beforeEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

  function writeCameraFile(content: string, fileName = 'photo.jpg') {
    const file = new File(Paths.cache, 'ImagePicker', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file;
  }

  it('returns a photo that the camera wrote after the process was killed', () => {
    const { uri } = writeCameraFile('receipt');

    expect(nativeFilePicker.getPendingPhotos()).toEqual([{ uri, name: null }]);
  });

  it('ignores the empty file of a camera that was cancelled', () => {
    writeCameraFile('');

    expect(nativeFilePicker.getPendingPhotos()).toEqual([]);
  });

  it('deletes only the given photos', () => {
    const storedPhoto = writeCameraFile('first', 'first.jpg');
    const otherPhoto = writeCameraFile('second', 'second.jpg');

    nativeFilePicker.deletePendingPhotos([{ uri: storedPhoto.uri, name: null }]);

    expect(nativeFilePicker.getPendingPhotos()).toMatchObject([{ uri: otherPhoto.uri }]);
  });
});

describe('reloadAppIfBlocked', () => {
  beforeEach(() => jest.mocked(reloadAppAsync).mockClear());

  it('does nothing after a picker has returned', async () => {
    await nativeFilePicker.takePhoto();

    await nativeFilePicker.reloadAppIfBlocked();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it('reloads while a picker has not returned', async () => {
    const picking = nativeFilePicker.takePhoto();

    await Promise.all([nativeFilePicker.reloadAppIfBlocked(), picking]);

    expect(reloadAppAsync).toHaveBeenCalled();
  });
});
