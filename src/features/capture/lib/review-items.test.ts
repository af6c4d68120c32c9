import { HARBOUR_FIRM } from '@/test/fixtures';
import { createPendingPromise, TestCapture } from '@/test/test-capture';

import { listBatchEntries } from './batch-sections';
import type { Fingerprint } from './duplicates';
import { createReviewItems, findReviewIssue } from './review-items';

const QUEUED_DETAILS = { supplier: 'Coastal Fuel', docDate: '2027-01-07', total: '92.15' };

let capture: TestCapture;

beforeEach(() => {
  capture = new TestCapture();
});

function createItems(queuedFingerprints: Fingerprint[] = []) {
  const context = { hasTextConsent: true, queuedFingerprints, matchedSearchKeys: [] };
  return createReviewItems(capture.state.drafts, context);
}

it('flags only the later of two equal files', async () => {
  await capture.addFiles(['a.pdf', 'b.pdf'].map((name) => capture.createFile(name, '%PDF-1.7')));

  expect(createItems()).toMatchObject([
    { duplicateLocation: null },
    { duplicateLocation: 'batch' },
  ]);
});

it('flags a second photo of the same receipt', async () => {
  await capture.addReceipt();
  await capture.addReceipt();

  expect(createItems().map(findReviewIssue)).toEqual([null, 'duplicate_batch']);
});

it('does not flag two documents with blank fields as duplicates', async () => {
  await capture.addFiles(capture.createPhotos(2));

  expect(createItems().map(findReviewIssue)).toEqual(['missing_all', 'missing_all']);
});

it.each([
  [{}, 'sent'],
  [{ supplier: 'CÔASTAL FUEL' }, 'sent'],
  [{ supplier: 'Eastgate Servo' }, null],
  [{ docDate: '2027-01-08' }, null],
  [{ total: '-92.15' }, null],
])(
  'gives a queued document that differs by %j the location %s',
  async (changes, duplicateLocation) => {
    await capture.addReceipt();

    expect(createItems([{ ...QUEUED_DETAILS, ...changes }])).toMatchObject([{ duplicateLocation }]);
  },
);

it('does not expect a total on a statement', async () => {
  await capture.addFiles([capture.createFile('statement.pdf')]);

  await capture.session.updateBatch(HARBOUR_FIRM.id, { category: 'statement' });

  expect(createItems().map(findReviewIssue)).toEqual([null]);
});

it('lists incomplete items first and unread items last', async () => {
  await capture.addReceipt();
  await capture.addReceipt(createPendingPromise());
  await capture.addFiles([capture.createFile('bill.pdf')]);

  const entries = listBatchEntries(createItems());

  expect(entries.map(({ item }) => item.draft.sequence)).toEqual([3, 1, 2]);
});
