import { StorageFullError } from '@/src/device/file-storage';
import { RIDGELINE_FIRM } from '@/test/fixtures';
import { createPendingPromise, flushPromises, TestCapture } from '@/test/test-capture';

let capture: TestCapture;

beforeEach(() => {
  capture = new TestCapture();
});

it('leaves no record or file of a queued draft', async () => {
  await capture.addReceipt();

  await capture.sendBatch();

  expect(await capture.userData.storage.getAllKeys()).toEqual([]);
  expect(capture.services.fileStorage.listAllPaths()).toEqual([]);
});

it("does not send another firm's drafts", async () => {
  await capture.addFiles([capture.createFile('ridgeline.pdf')], { firm: RIDGELINE_FIRM });
  await capture.addFiles([capture.createFile('harbour.pdf')]);

  await capture.sendBatch();

  expect(capture.queuedDocuments).toMatchObject([{ fileName: 'harbour.pdf' }]);
});

it('queues a draft once when it is sent twice at the same time', async () => {
  await capture.addReceipt();

  await Promise.all([capture.sendBatch(), capture.sendBatch()]);

  expect(capture.queuedDocuments).toHaveLength(1);
});

it('waits for photos that are still being imported', async () => {
  capture.delayRendering(1000);
  await capture.addFiles(capture.createPhotos(3));

  void capture.sendBatch();
  await jest.advanceTimersByTimeAsync(3000);

  expect(capture.queuedDocuments).toHaveLength(3);
});

it('queues nothing when a page is refused after Send', async () => {
  const corruptPhoto = capture.createPhoto();
  capture.services.imageEditor.setImageSize(corruptPhoto.uri, 'undecodable');
  capture.delayRendering(1000);
  await capture.addFiles([capture.createPhoto(), corruptPhoto], { grouping: 'pages' });

  const result = capture.sendBatch();
  await jest.runAllTimersAsync();

  expect(await result).toBe('file_refused');
  expect(capture.queuedDocuments).toEqual([]);
});

it('keeps only the draft that the queue had no space for', async () => {
  await capture.addFiles(capture.createPhotos(2));
  capture.enqueueUploadJob.mockRejectedValueOnce(new StorageFullError());

  await expect(capture.sendBatch()).rejects.toThrow(StorageFullError);
  await capture.restart();

  expect(capture.state.drafts).toMatchObject([{ fileName: 'photo-1.jpg', isSubmitted: false }]);
});

it('completes an interrupted Send at the next launch, with the same document ids', async () => {
  await capture.addFiles(capture.createPhotos(2));
  const [firstId, secondId] = capture.state.drafts.map(({ id }) => id);
  capture.enqueueUploadJob.mockImplementationOnce(createPendingPromise);
  void capture.sendBatch();
  await flushPromises();

  await capture.restart();

  expect(capture.queuedDocuments.map(({ id }) => id)).toEqual([firstId, firstId, secondId]);
});

describe("the server's field limits", () => {
  it.each([
    ['an ambiguous total', { total: '1.234' }],
    ['a GST amount that is not a number', { gstAmount: 'none' }],
    ['a wrong ABN checksum', { supplierBusinessNumber: '51 824 753 557' }],
    ['a supplier of 201 characters', { supplier: 'a'.repeat(201) }],
    ['a note of 1,001 characters', { note: 'a'.repeat(1001) }],
  ])('refuses to send %s', async (_case, typedValues) => {
    await capture.addReceipt();
    await capture.setTypedValues(typedValues);

    expect(await capture.sendBatch()).toBe('invalid_field');
  });

  it('counts an emoji as one character', async () => {
    await capture.addReceipt();
    await capture.setTypedValues({ supplier: '⛽🚚'.repeat(100) });

    expect(await capture.sendBatch()).toBe('queued');
  });

  it('sends a typed ABN as plain digits', async () => {
    await capture.addReceipt();
    await capture.setTypedValues({ supplierBusinessNumber: 'ABN ５１ 824-753-556' });

    await capture.sendBatch();

    expect(capture.queuedDocuments).toMatchObject([{ supplierBusinessNumber: '51824753556' }]);
  });

  it('shortens a file name to 255 characters', async () => {
    await capture.addFiles([capture.createFile('a'.repeat(300))]);

    await capture.sendBatch();

    expect(capture.queuedDocuments[0]?.fileName).toHaveLength(255);
  });

  it('shortens the recognised text to 100,000 characters', async () => {
    await capture.addReceipt(
      Array<string>(3000).fill('Terms and conditions apply to this purchase'),
    );

    await capture.sendBatch();

    expect(capture.queuedDocuments[0]?.ocrText).toHaveLength(100_000);
  });
});
