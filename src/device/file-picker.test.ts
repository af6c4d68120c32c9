import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { nativeFilePicker } from './file-picker';
import { isSystemScreenOpen } from './system-screens';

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

it('recovers the photo that was pending when the process ended', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue(PHOTO_RESULT);

  expect(await nativeFilePicker.getPendingPhotos()).toMatchObject([{ uri: PHOTO_URI }]);
});

it.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'recovers no photo from %j',
  async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await nativeFilePicker.getPendingPhotos()).toEqual([]);
  },
);
