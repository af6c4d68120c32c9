import { useTranslation } from 'react-i18next';

import { useApi } from '@/src/api/api-context';
import { useServices } from '@/src/device/services';
import type { DocumentFilters } from '@/src/features/documents/lib/document-filters';
import { getExportFileName } from '@/src/features/documents/lib/file-names';
import { showToast } from '@/src/shared/feedback/toast';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';

import { usePresentFile } from './usePresentFile';

interface Firm {
  id: string;
  name: string;
}

interface ExportAction {
  run: (firm: Firm, filters?: DocumentFilters) => void;
  isPending: boolean;
}

/** Downloads a ZIP file of uploaded documents and opens the share sheet for it. */
export function useExportDocuments(): ExportAction {
  const { t } = useTranslation();
  const api = useApi();
  const shareFile = usePresentFile('shareFile');
  const { fileStorage } = useServices();

  return useAsyncAction(
    async (firm: Firm, filters: DocumentFilters = {}) => {
      const request = api.getFileRequest('/firms/{firmId}/documents/export', {
        path: { firmId: firm.id },
        query: filters,
      });
      const fileName = getExportFileName(firm.name, filters);
      await shareFile(fileStorage.downloadToCache({ ...request, fileName }), 'application/zip');
    },
    () => showToast('error', t('documents.exportFailed')),
  );
}
