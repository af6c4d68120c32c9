import { TestCapture } from '@/test/test-capture';

import { MAX_FILE_BYTES } from './file-inspection';

let capture: TestCapture;

beforeEach(() => {
  capture = new TestCapture();
});

function getPageCounts() {
  return capture.state.drafts.map(({ pages }) => pages.length);
}

describe('file types', () => {
  it.each([
    ['HEIC bytes named .jpg', 'photo.jpg', '\0\0\0\x18ftypheic', 'image/jpeg'],
    ['PNG bytes without an extension', 'screenshot', '\x89PNG\r\n', 'image/jpeg'],
    ['JPEG bytes named .pdf', 'scan.pdf', '\xff\xd8\xff\xe1', 'image/jpeg'],
    ['a PDF with an upper-case extension', 'BILL.PDF', '%PDF-1.7', 'application/pdf'],
    ['a PDF after a byte order mark', 'bill', '\xef\xbb\xbf%PDF-1.4', 'application/pdf'],
  ])('determines the type of %s from the content', async (_case, name, content, mimeType) => {
    await capture.addFiles([capture.createFile(name, content)]);

    await capture.sendBatch();

    expect(capture.queuedDocuments).toMatchObject([{ mimeType }]);
  });

  it('stores a password-protected PDF unchanged', async () => {
    const content = '%PDF-1.6\n\x80\xfe\ntrailer <</Encrypt 9 0 R>>';

    await capture.addFiles([capture.createFile('statement.pdf', content)]);

    const uri = await capture.session.draftFiles.resolveUri(capture.firstPage.path);
    expect(capture.services.fileStorage.readFile(uri)).toEqual(Buffer.from(content, 'latin1'));
  });

  it('keeps the name of a file out of its path', async () => {
    await capture.addFiles([capture.createFile('../Hóa đơn 发票 #3 100% "final".pdf')]);

    expect(capture.firstPage.path).toMatch(/^users\/user-1\/drafts\/[\da-f-]{36}\.pdf$/);
  });
});

describe('grouping', () => {
  it.each([
    ['documents', [1, 1, 1]],
    ['pages', [3]],
  ] as const)('imports three photos as %s', async (grouping, expectedPageCounts) => {
    await capture.addFiles(capture.createPhotos(3), { grouping });

    expect(getPageCounts()).toEqual(expectedPageCounts);
  });

  it('makes a separate document of a PDF that is added as a page', async () => {
    await capture.addReceipt();

    await capture.addFiles([capture.createFile('bill.pdf')], { draftId: capture.firstDraft.id });

    expect(getPageCounts()).toEqual([1, 1]);
  });

  it('makes a new document of a page whose draft was sent meanwhile', async () => {
    await capture.addReceipt();
    const sentDraftId = capture.firstDraft.id;
    await capture.sendBatch();

    await capture.addFiles([capture.createPhoto()], { draftId: sentDraftId });

    expect(capture.firstDraft.id).not.toBe(sentDraftId);
  });

  it('puts a retaken photo at the index of the page that it replaces', async () => {
    await capture.addFiles(capture.createPhotos(2), { grouping: 'pages' });
    const target = { draftId: capture.firstDraft.id, replacedPageId: capture.firstPage.id };

    await capture.addFiles([capture.createPhoto(null, { width: 500, height: 600 })], target);

    expect(capture.firstDraft.pages).toMatchObject([
      { sourceSize: { width: 500 } },
      { sourceSize: { width: 3000 } },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['unsupported_type', 'PK\x03\x04'],
    ['empty', ''],
    ['too_large', '%PDF-'.padEnd(MAX_FILE_BYTES + 1)],
  ])('refuses only the %s file of several', async (reason, content) => {
    await capture.addFiles([
      capture.createFile('bad.pdf', content),
      capture.createFile('good.pdf'),
    ]);

    expect(capture.state).toMatchObject({
      refusals: [{ fileName: 'bad.pdf', reason }],
      drafts: [{ fileName: 'good.pdf' }],
    });
  });

  it('accepts a file of exactly 25 MB', async () => {
    await capture.addFiles([capture.createFile('limit.pdf', '%PDF-'.padEnd(26_214_400))]);

    expect(getPageCounts()).toEqual([1]);
  });

  it('refuses a file that no longer exists', async () => {
    await capture.addFiles([{ uri: 'file:///cache/missing', name: 'cloud.pdf' }]);

    expect(capture.state.refusals).toEqual([{ fileName: 'cloud.pdf', reason: 'unreadable' }]);
  });

  it('refuses only the 21st page', async () => {
    await capture.addFiles(capture.createPhotos(21), { grouping: 'pages' });

    expect(capture.state.refusals).toEqual([{ fileName: 'photo-21.jpg', reason: 'page_limit' }]);
    expect(getPageCounts()).toEqual([20]);
  });

  it('refuses only the 51st document', async () => {
    await capture.addFiles(capture.createPhotos(51));

    expect(capture.state.refusals).toEqual([{ fileName: 'photo-51.jpg', reason: 'batch_limit' }]);
    expect(capture.state.drafts).toHaveLength(50);
  });

  it('names a full disk as the reason', async () => {
    capture.services.fileStorage.isDiskFull = true;

    await capture.addFiles([capture.createPhoto()]);

    expect(capture.state.refusals).toEqual([{ fileName: null, reason: 'storage_full' }]);
  });
});
