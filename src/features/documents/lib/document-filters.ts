import type { Schemas } from '@/src/api/types';
import { foldText } from '@/src/shared/lib/fold-text';

import type { DocumentEntry } from './document-entry';

const AMOUNT_PATTERN = /^-?\$?[\d,.]*$/;
const SYDNEY_DATE_FORMAT = new Intl.DateTimeFormat('en-AU', {
  timeZone: 'Australia/Sydney',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

export interface DocumentFilters {
  category?: Schemas['DocumentCategory'];
  requestId?: string;
  search?: string;
  /** Inclusive calendar dates. */
  dateFrom?: string;
  dateTo?: string;
}

export function hasFilters(filters: DocumentFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** Applies the server's filters on the phone, for unsent documents and for lists while offline. */
export function matchesFilters(entry: DocumentEntry, filters: DocumentFilters): boolean {
  const { category, requestId, search, dateFrom, dateTo } = filters;
  return (
    (!category || entry.document.category === category) &&
    (!requestId || entry.document.requestId === requestId) &&
    (!dateFrom || getEffectiveDate(entry) >= dateFrom) &&
    (!dateTo || getEffectiveDate(entry) <= dateTo) &&
    (!search || matchesSearch(entry, search))
  );
}

function getEffectiveDate({ document, sentAt }: DocumentEntry): string {
  return (
    document.docDate ?? SYDNEY_DATE_FORMAT.format(new Date(sentAt)).split('/').reverse().join('-')
  );
}

function matchesSearch({ document }: DocumentEntry, search: string): boolean {
  const { supplier, note, fileName, total } = document;
  const text = foldText([supplier, note, fileName, total].join(' '));
  return foldText(search)
    .split(/\s+/)
    .every((term) => text.includes(term) || text.includes(normalizeAmount(term)));
}

/** Turns "$1,264.90" into "1264.90" and "12,50" into "12.50". Other terms are unchanged. */
function normalizeAmount(term: string): string {
  if (!AMOUNT_PATTERN.test(term)) return term;
  return term.replace(/,(?=\d{1,2}$)/, '.').replace(/[$,]/g, '');
}
