import { createPendingPromise, RECEIPT_TEXT, TestCapture } from '@/test/test-capture';

import { RECOGNITION_TIMEOUT_MS } from './text-reader';

let capture: TestCapture;

beforeEach(() => {
  capture = new TestCapture();
});

it('fills the fields from the text of all pages', async () => {
  capture.services.textRecognizer.enqueueResult(RECEIPT_TEXT.slice(0, 2));
  capture.services.textRecognizer.enqueueResult(RECEIPT_TEXT.slice(2));
  await capture.addFiles(capture.createPhotos(2), { grouping: 'pages' });

  await capture.sendBatch();

  expect(capture.queuedDocuments).toMatchObject([
    {
      supplier: 'Coastal Fuel',
      docDate: '2027-01-07',
      total: '92.15',
      ocrText: RECEIPT_TEXT.join('\n'),
    },
  ]);
});

it('does not read a PDF', async () => {
  await capture.addFiles([capture.createFile('bill.pdf')]);

  expect(capture.services.textRecognizer.recognizedUris).toEqual([]);
});

it.each([
  ['stalls', createPendingPromise()],
  ['rejects', new Error('The model is unavailable')],
])('sends the typed values when recognition %s', async (_case, result) => {
  await capture.addReceipt(result);
  await capture.setTypedValues({ total: '12' });

  await capture.sendBatch();

  expect(capture.queuedDocuments).toMatchObject([{ supplier: null, total: '12.00' }]);
});

it('fills only the untouched fields from a late result', async () => {
  await capture.addReceipt(new Promise((resolve) => setTimeout(resolve, 1000, RECEIPT_TEXT)));
  await capture.setTypedValues({ total: '12', docDate: '' });

  await jest.advanceTimersByTimeAsync(1000);
  await capture.sendBatch();

  expect(capture.queuedDocuments).toMatchObject([
    { supplier: 'Coastal Fuel', docDate: null, total: '12.00' },
  ]);
});

it('reads the next document after a stalled one times out', async () => {
  await capture.addReceipt(createPendingPromise());
  await capture.addReceipt();

  await jest.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS);
  await capture.sendBatch();

  expect(capture.queuedDocuments).toMatchObject([{ total: null }, { total: '92.15' }]);
});

describe('without consent', () => {
  it('sends the typed values and nothing that was read', async () => {
    await capture.addReceipt();
    await capture.setTypedValues({ total: '12' });
    await capture.session.draftStore.setTextConsent(false);

    await capture.sendBatch();

    expect(capture.queuedDocuments).toMatchObject([
      { supplier: null, docDate: null, total: '12.00' },
    ]);
    expect(capture.queuedDocuments[0]).not.toHaveProperty('ocrText');
  });

  it('reads no text, also after a restart', async () => {
    await capture.session.draftStore.setTextConsent(false);
    await capture.restart();

    await capture.addReceipt();

    expect(capture.services.textRecognizer.recognizedUris).toEqual([]);
  });
});
