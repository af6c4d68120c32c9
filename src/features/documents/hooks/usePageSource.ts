import type { ImageSource } from 'expo-image';

import { useApi } from '@/src/api/api-context';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { getPageRequest, getThumbnailRequest } from '@/src/features/documents/lib/file-requests';
import { useFileUri } from '@/src/shared/hooks/useFileUri';

/** Returns a page's image: undefined while it is located, and null when the page has none. */
export function usePageSource(
  { document, job }: DocumentEntry,
  pageIndex: number,
): ImageSource | null | undefined {
  const api = useApi();
  const localUri = useFileUri(job?.filePaths[pageIndex] ?? null);
  const isPdf = document.mimeType === 'application/pdf';

  if (job !== null) {
    if (isPdf) return null;
    return typeof localUri === 'string' ? { uri: localUri } : localUri;
  }

  if (isPdf && !document.hasThumbnail) return null;
  const { url, headers } = isPdf
    ? getThumbnailRequest(api, document)
    : getPageRequest(api, document, pageIndex);
  return { uri: url, headers };
}
