import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useApi } from '@/src/api/api-context';
import type { UploadedDocument } from '@/src/features/documents/lib/document-entry';
import { useUploadJobs } from '@/src/features/uploads/hooks/useUploads';
import { useAsyncValue } from '@/src/shared/hooks/useAsyncValue';
import { useOnResume } from '@/src/shared/hooks/useOnResume';

import { useDocumentLists } from './useDocumentLists';

interface DocumentResult {
  document: UploadedDocument | undefined;
  error: unknown;
  reload: () => void;
}

/** Fetches an uploaded document, and meanwhile returns the copy in any list that has loaded it. */
export function useDocument(firmId: string, documentId: string | null): DocumentResult {
  const api = useApi();
  const { getList, findLoadedDocument } = useDocumentLists();
  // A finished upload changes the firm's unfiltered list, which repeats the lookup.
  const listedDocument = useStore(getList(firmId), () =>
    documentId === null ? undefined : findLoadedDocument(documentId),
  );
  const isUnsent = useUploadJobs().some(({ document }) => document.id === documentId);
  const fetchDocument = useCallback(async () => {
    if (documentId === null || isUnsent) return undefined;
    return api.get('/firms/{firmId}/documents/{documentId}', { path: { firmId, documentId } });
  }, [api, firmId, documentId, isUnsent]);
  const { value, error, reload } = useAsyncValue(fetchDocument);

  useOnResume(() => {
    if (error) reload();
  });

  return { document: value ?? listedDocument, error, reload };
}
