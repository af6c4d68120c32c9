import { createDocument } from '@/test/fixtures';

import { toUploadedEntry } from './document-entry';
import { matchesFilters } from './document-filters';

const entry = toUploadedEntry(
  createDocument({
    supplier: 'Đức’s Café',
    note: '50% private',
    fileName: '发票.pdf',
    total: '1264.90',
    docDate: '2026-12-31',
  }),
);

it.each(['CAFE', 'ducs', "duc's", 'private cafe', '50%', '发票', '$1,264.90', '1264,90', '$ 1264'])(
  'matches the search %j',
  (search) => {
    expect(matchesFilters(entry, { search })).toBe(true);
  },
);

it.each(['fuel', 'cafe fuel', 'c_fe', 'c%e', '1264.91'])(
  'does not match the search %j',
  (search) => {
    expect(matchesFilters(entry, { search })).toBe(false);
  },
);

it.each([
  [{ category: 'receipt' }, true],
  [{ category: 'invoice' }, false],
  [{ requestId: 'request-1' }, false],
  [{ dateFrom: '2026-12-31', dateTo: '2026-12-31' }, true],
  [{ dateFrom: '2027-01-01' }, false],
  [{ dateTo: '2026-12-30' }, false],
] as const)('gives %j the result %s', (filters, expectedResult) => {
  expect(matchesFilters(entry, filters)).toBe(expectedResult);
});

it('uses the Sydney upload date of a document that has no date', () => {
  const document = createDocument({ docDate: null, uploadedAt: '2027-01-01T23:00:00+08:00' });

  const isMatch = matchesFilters(toUploadedEntry(document), {
    dateFrom: '2027-01-02',
    dateTo: '2027-01-02',
  });

  expect(isMatch).toBe(true);
});
