import { StorageFullError } from '@/src/device/file-storage';
import { HARBOUR_FIRM } from '@/test/fixtures';
import { createPendingPromise, TestCapture } from '@/test/test-capture';

import { FULL_RECT, NO_CROP } from './crop-geometry';

const SCREENSHOT_SIZE = { width: 1080, height: 12_000 };
const TOP_LEFT_QUARTER = { ...NO_CROP, rect: { ...FULL_RECT, right: 0.5, bottom: 0.5 } };

let capture: TestCapture;

beforeEach(() => {
  capture = new TestCapture();
});

it('decodes one image at a time', async () => {
  const decodeImage = jest.spyOn(capture.services.imageEditor, 'getUprightSize');
  decodeImage.mockImplementation(createPendingPromise);

  await capture.addFiles(capture.createPhotos(2));
  await capture.addFiles(capture.createPhotos(2));

  expect(decodeImage).toHaveBeenCalledTimes(1);
});

it('splits a tall image into pages', async () => {
  await capture.addFiles([capture.createPhoto('long.png', SCREENSHOT_SIZE)]);

  expect(capture.firstDraft.pages).toHaveLength(6);
});

describe('a tall image whose pages do not fit', () => {
  beforeEach(async () => {
    const files = [...capture.createPhotos(15), capture.createPhoto('long.png', SCREENSHOT_SIZE)];
    await capture.addFiles(files, { grouping: 'pages' });
  });

  it('is refused', () => {
    expect(capture.state.refusals).toEqual([{ fileName: 'long.png', reason: 'too_tall' }]);
  });

  it('leaves the other pages in the draft', () => {
    expect(capture.firstDraft.pages).toHaveLength(15);
  });
});

it('refuses only the undecodable image of several', async () => {
  const corruptPhoto = capture.createPhoto('corrupt.jpg');
  capture.services.imageEditor.setImageSize(corruptPhoto.uri, 'undecodable');

  await capture.addFiles([corruptPhoto, capture.createPhoto()]);
  await jest.runAllTimersAsync();

  expect(capture.state).toMatchObject({
    refusals: [{ fileName: 'corrupt.jpg', reason: 'unreadable' }],
    drafts: [{ pages: [{ kind: 'image' }] }],
  });
});

it('keeps the original page when its retake is refused', async () => {
  await capture.addReceipt();
  const originalPage = capture.firstPage;
  const corruptPhoto = capture.createPhoto();
  capture.services.imageEditor.setImageSize(corruptPhoto.uri, 'undecodable');

  await capture.addFiles([corruptPhoto], {
    draftId: capture.firstDraft.id,
    replacedPageId: originalPage.id,
  });
  await jest.runAllTimersAsync();

  expect(capture.firstDraft.pages).toEqual([originalPage]);
  expect(capture.services.fileStorage.listAllPaths()).toContain(originalPage.path);
});

it('renders a photo again after a transient failure', async () => {
  jest
    .spyOn(capture.services.imageEditor, 'renderJpeg')
    .mockRejectedValueOnce(new Error('Out of memory'));

  await capture.addReceipt();
  await jest.runAllTimersAsync();

  expect(capture.firstPage.kind).toBe('image');
});

it('keeps a photo that cannot be rendered because the disk is full', async () => {
  jest.spyOn(capture.services.imageEditor, 'renderJpeg').mockRejectedValue(new StorageFullError());

  await capture.addReceipt();

  expect(capture.state).toMatchObject({
    hasSaveFailed: true,
    drafts: [{ pages: [{ kind: 'pending' }] }],
  });
});

it('renders the photos that were pending when the process ended', async () => {
  jest
    .spyOn(capture.services.imageEditor, 'renderJpeg')
    .mockImplementationOnce(createPendingPromise);
  await capture.addFiles(capture.createPhotos(2), { grouping: 'pages' });

  await capture.restart();

  expect(capture.firstDraft.pages).toMatchObject([{ kind: 'image' }, { kind: 'image' }]);
});

it('refuses an image during which the process ended three times', async () => {
  jest.spyOn(capture.services.imageEditor, 'renderJpeg').mockImplementation(createPendingPromise);
  await capture.addFiles([capture.createPhoto('huge.png')]);
  await capture.restart();
  await capture.restart();

  await capture.restart();

  expect(capture.state.refusals).toEqual([{ fileName: 'huge.png', reason: 'unreadable' }]);
});

describe('a camera photo that fails to render three times', () => {
  let renderJpeg: jest.SpyInstance;

  beforeEach(async () => {
    renderJpeg = jest
      .spyOn(capture.services.imageEditor, 'renderJpeg')
      .mockRejectedValue(new Error('Out of memory'));
    await capture.addReceipt();
    await jest.runAllTimersAsync();
    await capture.restart();
  });

  it('stays on the phone as a draft without a firm', () => {
    const [sourcePath] = capture.services.fileStorage.listAllPaths();

    expect(capture.state.drafts).toMatchObject([
      { firm: { id: 'unassigned' }, pages: [{ sourcePath }] },
    ]);
  });

  it('is not refused again at launch', () => {
    expect(capture.state.refusals).toEqual([]);
  });

  it('stays on the phone when it fails again after a move to a firm', async () => {
    capture.session.moveDrafts(capture.state.drafts, HARBOUR_FIRM);
    await jest.runAllTimersAsync();

    expect(capture.state.drafts).toMatchObject([{ firm: { id: 'unassigned' } }]);
  });

  it('is rendered again once it is moved to a firm', async () => {
    renderJpeg.mockRestore();

    capture.session.moveDrafts(capture.state.drafts, HARBOUR_FIRM);
    await jest.runAllTimersAsync();

    expect(capture.firstPage.kind).toBe('image');
  });
});

it('leaves no file of a draft that is discarded while it is rendered', async () => {
  capture.delayRendering(1000);
  await capture.addReceipt();

  await capture.session.discardBatch(HARBOUR_FIRM.id);
  await jest.advanceTimersByTimeAsync(1000);

  expect(capture.services.fileStorage.listAllPaths()).toEqual([]);
});

describe('cropPage', () => {
  beforeEach(() => capture.addReceipt());

  function cropFirstPage() {
    const { session, firstDraft, firstPage } = capture;
    return session.pageRenderer.cropPage(firstDraft.id, firstPage, TOP_LEFT_QUARTER);
  }

  it('uses the full resolution of the picked photo', async () => {
    await cropFirstPage();

    const lastRender = capture.services.imageEditor.renderCalls.at(-1);
    expect(lastRender?.edits.outputSize).toEqual({ width: 1500, height: 2000 });
  });

  it('leaves the page as it was when the disk is full', async () => {
    const originalPage = capture.firstPage;
    capture.services.fileStorage.isDiskFull = true;

    await expect(cropFirstPage()).rejects.toThrow(StorageFullError);

    expect(capture.firstPage).toEqual(originalPage);
  });

  it('sends the fields but not the text from before the crop', async () => {
    capture.services.textRecognizer.enqueueResult(createPendingPromise());
    await cropFirstPage();

    await capture.sendBatch();

    expect(capture.queuedDocuments).toMatchObject([{ total: '92.15' }]);
    expect(capture.queuedDocuments[0]).not.toHaveProperty('ocrText');
  });
});
