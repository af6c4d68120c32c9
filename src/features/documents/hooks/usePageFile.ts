import { useTranslation } from 'react-i18next';

import { useApi } from '@/src/api/api-context';
import { useServices } from '@/src/device/services';
import type { DocumentEntry } from '@/src/features/documents/lib/document-entry';
import { getPageFileName } from '@/src/features/documents/lib/file-names';
import { getPageRequest } from '@/src/features/documents/lib/file-requests';
import { showToast } from '@/src/shared/feedback/toast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';

import { usePresentFile, type FileAction } from './usePresentFile';

/** Passes a named copy of one page to the system's share sheet or viewer. */
export function usePageFile(
  entry: DocumentEntry,
  action: FileAction,
): { run: (pageIndex: number) => void; isPending: boolean } {
  const { t } = useTranslation();
  const api = useApi();
  const { fileStorage } = useServices();
  const presentFile = usePresentFile(action);
  const { document, job } = entry;

  async function cachePage(pageIndex: number): Promise<string> {
    const fileName = getPageFileName(document, pageIndex, t);
    if (job === null) {
      return fileStorage.downloadToCache({ ...getPageRequest(api, document, pageIndex), fileName });
    }
    const filePath = job.filePaths[pageIndex];
    const uri = filePath && (await fileStorage.getFileUri(filePath));
    if (!uri) throw new Error(`job ${document.id} has no file for pageIndex ${pageIndex}`);
    return fileStorage.copyToCache(uri, fileName);
  }

  return useAsyncAction(
    (pageIndex: number) => presentFile(cachePage(pageIndex), document.mimeType),
    () =>
      showToast('error', t(job ? 'documents.files.openFailed' : 'documents.files.downloadFailed')),
  );
}
