import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPendingPromise, TestCapture } from '@/test/test-capture';

let capture: TestCapture;

beforeEach(() => {
  capture = new TestCapture();
});

it('restores every draft whole and in order', async () => {
  await capture.addReceipt();
  await capture.addFiles([capture.createFile('bill.pdf'), ...capture.createPhotos(3)]);
  await capture.setTypedValues({ total: '12,5', note: 'Work ute' });
  const expectedDrafts = capture.state.drafts;

  await capture.restart();

  expect(capture.state.drafts).toEqual(expectedDrafts);
});

it('keeps the files that were copied before an import was interrupted', async () => {
  const { fileStorage } = capture.services;
  const { copyFile } = fileStorage;
  jest
    .spyOn(fileStorage, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockImplementationOnce(createPendingPromise);
  await capture.addFiles(capture.createPhotos(3));

  await capture.restart();

  expect(capture.state.drafts).toMatchObject([
    { fileName: 'photo-1.jpg', pages: [{ kind: 'image' }] },
  ]);
});

it('deletes a file that belongs to no draft at launch', async () => {
  await capture.session.restoreSession();
  await capture.session.draftFiles.storeFile(capture.createPhoto().uri, 'jpg');

  await capture.restart();

  expect(capture.services.fileStorage.listAllPaths()).toEqual([]);
});

it('recovers a file as a draft without a firm after the key-value storage was reset', async () => {
  await capture.session.restoreSession();
  await capture.addFiles([capture.createFile('bill.pdf')]);
  await AsyncStorage.clear();

  await capture.restart();

  const [path] = capture.services.fileStorage.listAllPaths();
  expect(capture.state.drafts).toMatchObject([{ firm: { id: 'unassigned' }, pages: [{ path }] }]);
});

it('restores a draft whole at the launch after a failed read', async () => {
  await capture.session.restoreSession();
  await capture.addFiles([capture.createFile('bill.pdf')]);
  const expectedDrafts = capture.state.drafts;
  const { storage } = capture.userData;
  const { getItem } = storage;
  storage.getItem = (key) =>
    key.startsWith('drafts/') ? Promise.reject(new Error('I/O error')) : getItem(key);
  await capture.restart();
  storage.getItem = getItem;

  await capture.restart();

  expect(capture.state.drafts).toEqual(expectedDrafts);
  expect(capture.services.fileStorage.listAllPaths()).toHaveLength(1);
});

it('recovers a photo once, without its rendered copy', async () => {
  await capture.addReceipt();
  await AsyncStorage.clear();

  await capture.restart();

  expect(capture.state.drafts).toHaveLength(1);
});

it('keeps a record of another format version', async () => {
  await capture.userData.storage.setItem('drafts/newer', '{"formatVersion":2}');

  await capture.restart();

  expect(await capture.userData.storage.getItem('drafts/newer')).toBe('{"formatVersion":2}');
});

describe('with a record that cannot be parsed', () => {
  beforeEach(async () => {
    await capture.session.restoreSession();
    await capture.addFiles([capture.createFile('first.pdf'), capture.createFile('second.pdf')]);
    await capture.userData.storage.setItem(`drafts/${capture.firstDraft.id}`, '{"formatVers');
  });

  it('recovers its file as a draft without a firm, beside the other drafts', async () => {
    await capture.restart();

    expect(capture.state.drafts).toMatchObject([
      { fileName: 'second.pdf' },
      { firm: { id: 'unassigned' } },
    ]);
  });

  it('removes the record', async () => {
    const key = `drafts/${capture.firstDraft.id}`;

    await capture.restart();

    expect(await capture.userData.storage.getItem(key)).toBeNull();
  });

  it('deletes no file', async () => {
    await capture.restart();
    await capture.restart();

    expect(capture.services.fileStorage.listAllPaths()).toHaveLength(2);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    await capture.addReceipt();
    jest
      .spyOn(capture.userData.storage, 'setItem')
      .mockRejectedValueOnce(new Error('disk is full'));
    await capture.setTypedValues({ total: '12' });
  });

  it('reports the failure', () => {
    expect(capture.state.hasSaveFailed).toBe(true);
  });

  it('stores the change on retry', async () => {
    await capture.session.draftStore.retryFailedWrites();
    await capture.restart();

    expect(capture.firstDraft.typedValues).toEqual({ total: '12' });
  });
});
