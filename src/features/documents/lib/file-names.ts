import type { TFunction } from 'i18next';

import type { Schemas } from '@/src/api/types';
import { FILE_EXTENSIONS } from '@/src/features/uploads/lib/file-extensions';

import { getDocumentTitle } from './document-labels';

// At four bytes each, this leaves room for a suffix within the file systems' limit of 255 bytes.
const MAX_TITLE_CODE_POINTS = 50;
const RESERVED_CHARACTER_PATTERN = /[\p{Cc}\s<>:"/\\|?*#%[\]{}^`]+/gu;
const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|hei[cf])$/i;

function buildFileName(title: string, suffixes: (string | null | undefined)[]): string {
  const safeTitle = title.replace(RESERVED_CHARACTER_PATTERN, ' ').replace(/^[. ]+/, '');
  const shortTitle = Array.from(safeTitle).slice(0, MAX_TITLE_CODE_POINTS).join('').trim();
  return [shortTitle || 'Paperbark', ...suffixes].filter(Boolean).join(' ');
}

/** "Coastal Fuel 2027-01-07 (2).jpg" */
export function getPageFileName(
  document: Schemas['DocumentCreate'],
  pageIndex: number,
  t: TFunction,
): string {
  const title = getDocumentTitle(document, t).replace(EXTENSION_PATTERN, '');
  const pageSuffix = document.pageCount > 1 ? `(${pageIndex + 1})` : null;
  const extension = FILE_EXTENSIONS[document.mimeType];
  return `${buildFileName(title, [document.docDate, pageSuffix])}.${extension}`;
}

/** "Harbour Accounting 2026-10-01 2026-12-31.zip" */
export function getExportFileName(
  firmName: string,
  { dateFrom, dateTo }: { dateFrom?: string; dateTo?: string },
): string {
  return `${buildFileName(firmName, [dateFrom, dateTo])}.zip`;
}
