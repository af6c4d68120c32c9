import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface ListState<Item> extends Page<Item> {
  /** Whether the first page has ever loaded. */
  isLoaded: boolean;
  isLoadingMore: boolean;
  /** Why the last refresh failed, or null. The loaded items stay. */
  refreshError: unknown;
  loadMoreError: unknown;
  /** Loads the first page. Never rejects. */
  refreshItems: () => Promise<void>;
  /** Loads the next page, if there is one. Never rejects. */
  loadMoreItems: () => Promise<void>;
  /** Applies a change that the server has confirmed. `update` may run again on newer items. */
  updateItems: (update: (items: Item[]) => Item[]) => void;
}

export type ListStore<Item> = StoreApi<ListState<Item>>;

/** Holds one paginated server list in memory. */
export function createListStore<Item extends { id: string }>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): ListStore<Item> {
  let latestRefresh: Promise<void> = Promise.resolve();
  let refreshCount = 0;
  // A response can be older than a change that was confirmed while it was in flight.
  let updatesSinceRefresh: ((items: Item[]) => Item[])[] = [];

  return createStore<ListState<Item>>((set, get) => {
    async function loadFirstPage(): Promise<void> {
      const refreshNumber = ++refreshCount;
      updatesSinceRefresh = [];
      set({ refreshError: null });
      const [result] = await Promise.allSettled([fetchPage()]);
      if (refreshNumber !== refreshCount) return latestRefresh;
      if (result.status === 'rejected') return set({ refreshError: result.reason });

      const { items, nextCursor } = mergeFirstPage(get(), result.value);
      set({
        items: updatesSinceRefresh.reduce((updatedItems, update) => update(updatedItems), items),
        nextCursor,
        isLoaded: true,
        loadMoreError: null,
      });
    }

    return {
      items: [],
      nextCursor: null,
      isLoaded: false,
      isLoadingMore: false,
      refreshError: null,
      loadMoreError: null,

      refreshItems: () => {
        latestRefresh = loadFirstPage();
        return latestRefresh;
      },

      loadMoreItems: async () => {
        const { nextCursor: cursor, isLoadingMore } = get();
        if (cursor === null || isLoadingMore) return;
        set({ isLoadingMore: true, loadMoreError: null });
        try {
          const page = await fetchPage(cursor);
          if (get().nextCursor === cursor) set(joinPages(get(), page));
        } catch (error) {
          set({ loadMoreError: error });
        }
        set({ isLoadingMore: false });
      },

      updateItems: (update) => {
        updatesSinceRefresh.push(update);
        set({ items: update(get().items) });
      },
    };
  });
}

/** Keeps the loaded items that follow the new first page, so that the scroll position holds. */
function mergeFirstPage<Item extends { id: string }>(
  loadedList: Page<Item>,
  firstPage: Page<Item>,
): Page<Item> {
  const lastItemId = firstPage.items.at(-1)?.id;
  const overlapIndex = loadedList.items.findIndex((item) => item.id === lastItemId);
  if (firstPage.nextCursor === null || overlapIndex === -1) return firstPage;
  return joinPages(firstPage, {
    items: loadedList.items.slice(overlapIndex + 1),
    nextCursor: loadedList.nextCursor,
  });
}

function joinPages<Item extends { id: string }>(
  page: Page<Item>,
  nextPage: Page<Item>,
): Page<Item> {
  const itemIds = new Set(page.items.map((item) => item.id));
  return {
    items: [...page.items, ...nextPage.items.filter((item) => !itemIds.has(item.id))],
    nextCursor: nextPage.nextCursor,
  };
}
