import type { ApiClient } from '@/src/api/api-client';
import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import { createListStore, type ListStore, type Page } from '@/src/shared/lib/list-store';

const PAGE_SIZE = 100;

/** Loads every page at once, because the server orders by creation and the app by due date. */
export function createRequestList(api: ApiClient, firmId: string): ListStore<DocumentRequest> {
  async function fetchRemainingPages(cursor?: string): Promise<Page<DocumentRequest>> {
    const page = await api.get('/firms/{firmId}/requests', {
      path: { firmId },
      query: { cursor, limit: PAGE_SIZE },
    });
    if (page.nextCursor === null) return page;

    const remainingPages = await fetchRemainingPages(page.nextCursor);
    return { items: [...page.items, ...remainingPages.items], nextCursor: null };
  }

  return createListStore(fetchRemainingPages);
}
