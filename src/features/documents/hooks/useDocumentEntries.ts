import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  mergeEntries,
  toJobEntry,
  toUploadedEntry,
  type DocumentEntry,
  type UploadedDocument,
} from '@/src/features/documents/lib/document-entry';
import {
  matchesFilters,
  type DocumentFilters,
} from '@/src/features/documents/lib/document-filters';
import { useUploadJobs } from '@/src/features/uploads/hooks/useUploads';
import { useOnResume } from '@/src/shared/hooks/useOnResume';
import type { ListState } from '@/src/shared/lib/list-store';

import { useDocumentLists } from './useDocumentLists';

export interface DocumentEntryList extends ListState<UploadedDocument> {
  entries: DocumentEntry[];
}

/** Loads the firm's documents that match `filters`, and lists the unsent ones before them. */
export function useDocumentEntries(firmId: string, filters: DocumentFilters): DocumentEntryList {
  const { getList } = useDocumentLists();
  const list = useStore(getList(firmId, filters));
  const unfilteredDocuments = useStore(getList(firmId), (state) => state.items);
  const jobs = useUploadJobs().filter(
    (job) => job.firm.id === firmId && matchesFilters(toJobEntry(job), filters),
  );
  const { refreshItems } = list;

  useEffect(() => void refreshItems(), [refreshItems]);
  useOnResume(() => void refreshItems());

  // Until the server answers, the documents that are already loaded give an immediate result.
  const documents = list.isLoaded
    ? list.items
    : unfilteredDocuments.filter((document) => matchesFilters(toUploadedEntry(document), filters));

  return { ...list, entries: mergeEntries(jobs, documents) };
}
