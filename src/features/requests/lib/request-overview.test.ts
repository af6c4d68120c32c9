import { createDocumentRequest } from '@/test/fixtures';

import type { DocumentRequest } from './document-request';
import { buildRequestRows, countRequests } from './request-overview';

const TODAY = '2027-01-09';

function getRowKeys(requests: Partial<DocumentRequest>[], isFulfilledExpanded = false) {
  const rows = buildRequestRows(requests.map(createDocumentRequest), TODAY, isFulfilledExpanded);
  return rows.map(({ key }) => key);
}

it('lists overdue requests first, then by due date, then those without one', () => {
  const keys = getRowKeys([
    { id: 'undated' },
    { id: 'later', dueDate: '2027-02-01' },
    { id: 'sooner', dueDate: '2027-01-10' },
    { id: 'late', dueDate: '2027-01-08' },
  ]);

  expect(keys).toEqual(['overdue', 'late', 'upcoming', 'sooner', 'later', 'undated']);
});

it('does not treat a request that is due today as overdue', () => {
  expect(getRowKeys([{ id: 'today', dueDate: TODAY }])).toEqual(['upcoming', 'today']);
});

it('leaves out cancelled requests', () => {
  expect(getRowKeys([{ status: 'cancelled', dueDate: '2027-01-01' }], true)).toEqual([]);
});

it('lists the most recently fulfilled request first', () => {
  const keys = getRowKeys(
    [
      { id: 'earlier', status: 'fulfilled', fulfilledAt: '2027-01-02T00:00:00Z' },
      { id: 'recent', status: 'fulfilled', fulfilledAt: '2027-01-08T00:00:00Z' },
    ],
    true,
  );

  expect(keys).toEqual(['fulfilled', 'recent', 'earlier']);
});

it('counts only the last 90 days of fulfilled requests as progress', () => {
  const requests = ['2026-10-10T12:00:00', '2026-10-11T12:00:00'].map((fulfilledAt) =>
    createDocumentRequest({ status: 'fulfilled', fulfilledAt }),
  );

  expect(countRequests(requests, TODAY).recentlyFulfilledCount).toBe(1);
});
