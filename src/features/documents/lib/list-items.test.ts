import type { UploadJob } from '@/src/features/uploads/lib/upload-job';
import { createDocument } from '@/test/fixtures';

import { mergeEntries, type DocumentEntry } from './document-entry';
import { buildListItems } from './list-items';

const TODAY = '2027-01-09';

function createJob(id: string, queuedAt = `${TODAY}T10:00:00`) {
  return { document: { id }, queuedAt } as UploadJob;
}

/** Lists the section of each heading and the id of each row. */
function describeList(entries: DocumentEntry[]) {
  return buildListItems(entries, TODAY).map((item) => {
    if (item.type === 'row') return item.key;
    return typeof item.section === 'number' ? item.sentAt.slice(0, 7) : item.section;
  });
}

it('groups documents under today, yesterday and each month', () => {
  const documents = [
    createDocument({ id: 'a', uploadedAt: '2027-01-09T00:00:00' }),
    createDocument({ id: 'b', uploadedAt: '2027-01-08T23:59:59' }),
    createDocument({ id: 'c', uploadedAt: '2027-01-07T23:59:59' }),
    createDocument({ id: 'd', uploadedAt: '2027-01-01T00:00:00' }),
    createDocument({ id: 'e', uploadedAt: '2026-01-31T12:00:00' }),
  ];

  const list = describeList(mergeEntries([], documents));

  expect(list).toEqual(['today', 'a', 'yesterday', 'b', '2027-01', 'c', 'd', '2026-01', 'e']);
});

it('keeps a document that has been unsent for days at the top', () => {
  const job = createJob('a', '2027-01-02T10:00:00');
  const document = createDocument({ id: 'b', uploadedAt: `${TODAY}T09:00:00` });

  const list = describeList(mergeEntries([job], [document]));

  expect(list).toEqual(['unsent', 'a', 'today', 'b']);
});

it.each([
  ['is a job', ['a', 'b'], []],
  ['is both a job and a document', ['a', 'b'], ['a']],
  ['is a document', ['b'], ['a']],
])('has the same rows in the same order while the oldest %s', (_state, jobIds, documentIds) => {
  const jobs = jobIds.map((id) => createJob(id));
  const documents = documentIds.map((id) =>
    createDocument({ id, uploadedAt: `${TODAY}T11:00:00` }),
  );

  const list = describeList(mergeEntries(jobs, documents));

  expect(list).toEqual(['today', 'b', 'a']);
});
