import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/src/api/api-client';
import { getSearchKey, type ReviewItem } from '@/src/features/capture/lib/review-items';

const MAX_CONCURRENT_SEARCHES = 3;

export interface DuplicateState {
  /** The keys of the searches that found a sent document. */
  matchedSearchKeys: string[];
  /** Asks the server once about each item. A failed search is repeated by the next call. */
  searchSentDocuments: (items: ReviewItem[]) => Promise<void>;
}

export function createDuplicateStore(api: Pick<ApiClient, 'get'>): StoreApi<DuplicateState> {
  const runLimited = pLimit(MAX_CONCURRENT_SEARCHES);
  const startedSearchKeys = new Set<string>();

  return createStore<DuplicateState>((set, get) => {
    async function searchForItem(item: ReviewItem): Promise<void> {
      const searchKey = getSearchKey(item);
      if (startedSearchKeys.has(searchKey)) return;
      startedSearchKeys.add(searchKey);
      try {
        const { items } = await runLimited(() =>
          api.get('/firms/{firmId}/documents/duplicates', {
            path: { firmId: item.draft.firm.id },
            query: item.fingerprint,
          }),
        );
        if (items.length > 0) set({ matchedSearchKeys: [...get().matchedSearchKeys, searchKey] });
      } catch {
        startedSearchKeys.delete(searchKey);
      }
    }

    return {
      matchedSearchKeys: [],
      searchSentDocuments: async (items) => {
        const candidates = items.filter((item) => !item.isProcessing && !item.duplicateLocation);
        await Promise.all(candidates.map(searchForItem));
      },
    };
  });
}
