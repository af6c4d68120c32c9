import type { TFunction } from 'i18next';

import type { Schemas } from '@/src/api/types';
import { FILE_EXTENSIONS } from '@/src/features/uploads/lib/file-extensions';

import type { DocumentFilters } from './document-filters';
import { getDocumentTitle } from './document-labels';

const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|hei[cf])$/i;

function joinFileName(parts: (string | null | undefined)[], extension: string): string {
  return `${parts.filter(Boolean).join(' ')}.${extension}`;
}

/** "Coastal Fuel 2027-01-07 (2).jpg" */
export function getPageFileName(
  document: Schemas['DocumentCreate'],
  pageIndex: number,
  t: TFunction,
): string {
  const title = getDocumentTitle(document, t).replace(EXTENSION_PATTERN, '');
  const pageSuffix = document.pageCount > 1 ? `(${pageIndex + 1})` : null;
  return joinFileName([title, document.docDate, pageSuffix], FILE_EXTENSIONS[document.mimeType]);
}

/** "Harbour Accounting 2026-10-01 2026-12-31.zip" */
export function getExportFileName(firmName: string, { dateFrom, dateTo }: DocumentFilters): string {
  return joinFileName([firmName, dateFrom, dateTo], 'zip');
}
