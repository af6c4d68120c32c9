import { HARBOUR_FIRM } from '@/test/fixtures';
import {
  createPendingPromise,
  flushPromises,
  HARBOUR_TARGET,
  TestCapture,
} from '@/test/test-capture';

const REQUEST = { id: 'request-1', title: 'Fuel receipts' };

let capture: TestCapture;

beforeEach(() => {
  capture = new TestCapture();
});

describe('continuous camera', () => {
  async function takePhotos(photoCount: number) {
    for (const photo of capture.createPhotos(photoCount)) {
      capture.services.filePicker.enqueueResult([photo]);
    }
    void capture.picker.captureFiles('camera', HARBOUR_TARGET, { isContinuous: true });
    await jest.runAllTimersAsync();
  }

  it('reopens after each photo until the user closes it', async () => {
    await takePhotos(3);

    expect(capture.state.drafts).toHaveLength(3);
  });

  it('recovers no stored photo again when the process ends before the next one', async () => {
    capture.services.filePicker.enqueueResult([capture.createPhoto()]);
    void capture.picker.captureFiles('camera', HARBOUR_TARGET, { isContinuous: true });
    await flushPromises();

    await capture.restart();

    expect(await capture.picker.recoverPendingPhotos()).toBe(false);
  });

  it('stays closed once the batch is full', async () => {
    await capture.addFiles(capture.createPhotos(49));

    await takePhotos(2);

    expect(capture.services.filePicker.openedSources).toEqual(['camera']);
  });

  it('stays closed after a photo could not be stored', async () => {
    capture.services.fileStorage.isDiskFull = true;

    await takePhotos(2);

    expect(capture.services.filePicker.openedSources).toEqual(['camera']);
  });
});

describe('when the process ends while the camera is open for page 4', () => {
  beforeEach(async () => {
    await capture.addFiles(capture.createPhotos(3), { grouping: 'pages', request: REQUEST });
    jest.spyOn(capture.services.filePicker, 'takePhoto').mockImplementation(createPendingPromise);
    void capture.picker.captureFiles('camera', {
      ...HARBOUR_TARGET,
      draftId: capture.firstDraft.id,
    });
    await flushPromises();
    await capture.restart();
    capture.services.filePicker.pendingPhotos = [capture.createPhoto()];
    capture.openReview.mockClear();
  });

  it('adds the photo to the draft, which keeps its request', async () => {
    await capture.picker.recoverPendingPhotos();

    expect(capture.state.drafts).toMatchObject([{ request: REQUEST }]);
    expect(capture.firstDraft.pages).toHaveLength(4);
  });

  it('stores the photo before a blocked picker reloads the app', async () => {
    jest
      .spyOn(capture.services.filePicker, 'reloadAppIfBlocked')
      .mockImplementation(() => capture.restart());

    await capture.picker.recoverPendingPhotos();

    expect(capture.services.filePicker.reloadAppIfBlocked).toHaveBeenCalled();
    expect(capture.firstDraft.pages).toHaveLength(4);
  });

  it('returns to the review', async () => {
    await capture.picker.recoverPendingPhotos();

    expect(capture.openReview.mock.calls).toEqual([[HARBOUR_FIRM.id]]);
  });
});

it('keeps only the photos that an import has not stored as pending', async () => {
  const { filePicker, fileStorage } = capture.services;
  const { copyFile } = fileStorage;
  jest
    .spyOn(fileStorage, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockImplementationOnce(createPendingPromise);
  filePicker.enqueueResult(capture.createPhotos(2));

  void capture.picker.captureFiles('library', HARBOUR_TARGET);
  await flushPromises();
  capture.session.groupingPrompt.getState().submitAnswer('documents');
  await flushPromises();

  expect(filePicker.getPendingPhotos()).toMatchObject([{ name: 'photo-2.jpg' }]);
});

it('adds a photo that a full disk refused at the next capture', async () => {
  const { filePicker, fileStorage } = capture.services;
  filePicker.enqueueResult([capture.createPhoto()]);
  fileStorage.isDiskFull = true;
  await capture.picker.captureFiles('camera', { ...HARBOUR_TARGET, request: REQUEST });
  fileStorage.isDiskFull = false;

  await capture.picker.captureFiles('camera', HARBOUR_TARGET);

  expect(capture.state.drafts).toMatchObject([{ request: REQUEST }]);
});

it("does not recover another user's photo for this user's interrupted picker", async () => {
  const { filePicker } = capture.services;
  filePicker.pendingPhotos = [capture.createPhoto()];
  jest.spyOn(filePicker, 'takePhoto').mockImplementation(createPendingPromise);
  void capture.picker.captureFiles('camera', HARBOUR_TARGET);
  await flushPromises();

  await capture.restart();

  expect(await capture.picker.recoverPendingPhotos()).toBe(false);
});

it('ignores a pending photo from a picker that this user did not open', async () => {
  capture.services.filePicker.pendingPhotos = [capture.createPhoto()];

  await capture.picker.recoverPendingPhotos();

  expect(capture.state.drafts).toEqual([]);
});
