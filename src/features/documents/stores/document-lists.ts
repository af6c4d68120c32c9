import type { ApiClient } from '@/src/api/api-client';
import {
  getUploadTime,
  toUploadedEntry,
  type UploadedDocument,
} from '@/src/features/documents/lib/document-entry';
import {
  matchesFilters,
  type DocumentFilters,
} from '@/src/features/documents/lib/document-filters';
import { createListStore, type ListStore } from '@/src/shared/lib/list-store';

const MAX_SEARCH_LIST_COUNT = 20;

interface CachedList {
  firmId: string;
  filters: DocumentFilters;
  store: ListStore<UploadedDocument>;
}

/** The session's lists of uploaded documents: one for each firm and set of filters. */
export interface DocumentLists {
  getList: (firmId: string, filters?: DocumentFilters) => ListStore<UploadedDocument>;
  addUploadedDocument: (document: UploadedDocument) => void;
  findLoadedDocument: (documentId: string) => UploadedDocument | undefined;
}

export function createDocumentLists(api: ApiClient): DocumentLists {
  const listsByKey = new Map<string, CachedList>();

  function getList(firmId: string, filters: DocumentFilters = {}): ListStore<UploadedDocument> {
    const key = JSON.stringify([firmId, filters]);
    const cachedList = listsByKey.get(key);
    if (cachedList) return cachedList.store;

    const store = createListStore<UploadedDocument>((cursor) =>
      api.get('/firms/{firmId}/documents', { path: { firmId }, query: { ...filters, cursor } }),
    );
    listsByKey.set(key, { firmId, filters, store });
    evictOldSearchLists();
    return store;
  }

  function evictOldSearchLists(): void {
    const searchLists = [...listsByKey].filter(([, { filters }]) => filters.search);
    searchLists.slice(0, -MAX_SEARCH_LIST_COUNT).forEach(([key]) => listsByKey.delete(key));
  }

  return {
    getList,

    addUploadedDocument: (document) => {
      // Creates the unfiltered list, so the document stays listed if the connection now drops.
      getList(document.firmId);
      for (const { firmId, filters, store } of listsByKey.values()) {
        if (firmId === document.firmId && matchesFilters(toUploadedEntry(document), filters)) {
          store.getState().updateItems((documents) => insertDocument(documents, document));
        }
      }
    },

    findLoadedDocument: (documentId) =>
      [...listsByKey.values()]
        .map(({ store }) => store.getState().items.find(({ id }) => id === documentId))
        .find(Boolean),
  };
}

function insertDocument(
  documents: UploadedDocument[],
  document: UploadedDocument,
): UploadedDocument[] {
  return [document, ...documents.filter(({ id }) => id !== document.id)].sort(
    (a, b) => Date.parse(getUploadTime(b)) - Date.parse(getUploadTime(a)),
  );
}
