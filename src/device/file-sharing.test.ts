import { startActivityAsync } from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import { nativeFileSharing } from './file-sharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing');

const sharing = jest.mocked(Sharing);
const PDF_URI = 'file:///cache/Caf%C3%A9%20%231.pdf';

beforeEach(() => jest.clearAllMocks());

it('returns an incoming file as a file URI with its decoded name', async () => {
  const value = Platform.OS === 'android' ? 'content://mail/attachments/1' : PDF_URI;
  sharing.getSharedPayloads.mockReturnValue([{ shareType: 'file', value }]);
  sharing.getResolvedSharedPayloadsAsync.mockResolvedValue([
    { contentUri: 'file:/cache/Café%20%231.pdf' } as Sharing.ResolvedSharePayload,
  ]);

  const files = await nativeFileSharing.getIncomingFiles();

  expect(files).toEqual([{ uri: PDF_URI, name: 'Café #1.pdf' }]);
});

it('ignores a shared web link without fetching it', async () => {
  sharing.getSharedPayloads.mockReturnValue([{ shareType: 'url', value: 'https://shop.test/1' }]);

  const files = await nativeFileSharing.getIncomingFiles();

  expect(files).toEqual([]);
  expect(sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it.each([
  ['active', 1],
  ['background', 0],
] as const)('on app state %s, notifies the subscriber %i time(s)', (state, expectedCallCount) => {
  const listener = jest.fn();
  nativeFileSharing.subscribeToIncomingFiles(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('offers the share sheet when no viewer can be launched', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFoundException'));

  await nativeFileSharing.openInViewer(PDF_URI, 'application/pdf');

  expect(sharing.shareAsync).toHaveBeenCalledWith(PDF_URI, { mimeType: 'application/pdf' });
});

if (Platform.OS === 'android') {
  it('grants the viewer read access to the file', async () => {
    await nativeFileSharing.openInViewer(PDF_URI, 'application/pdf');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: 'application/pdf', flags: 1 }),
    );
  });
}
