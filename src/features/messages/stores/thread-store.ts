import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import { mergeMessages, type Message } from '@/src/features/messages/lib/message';
import type {
  MessagePageQuery,
  MessageTransport,
} from '@/src/features/messages/lib/message-transport';
import type { Page } from '@/src/shared/lib/list-store';

interface ThreadState {
  /** The messages that the server has stored, oldest first. */
  messages: Message[];
  /** Whether the newest page has ever loaded. */
  isLoaded: boolean;
  /** No message is missing between the oldest loaded page and this sequence. */
  syncedSequence: number;
  readSequences: Record<Message['senderRole'], number>;
  syncError: unknown;
  olderCursor: string | null;
  loadOlderError: unknown;
  /** Loads the newest page the first time, and then every missed message. Never rejects. */
  syncMessages: () => Promise<void>;
  /** Never rejects. */
  loadOlderMessages: () => Promise<void>;
  receiveMessage: (message: Message) => void;
  receiveReadSequence: (readerRole: Message['senderRole'], sequence: number) => void;
  /** Marks the messages up to `syncedSequence` as read by the client. */
  markMessagesRead: () => void;
}

export type ThreadStore = StoreApi<ThreadState>;

export function createThreadStore(transport: MessageTransport): ThreadStore {
  const runSyncExclusively = pLimit(1);
  let latestSyncNumber = 0;
  let isLoadingOlder = false;

  return createStore<ThreadState>((set, get) => {
    function addMessages(incomingMessages: Message[], changes: Partial<ThreadState> = {}): void {
      const state = { ...get(), ...changes };
      const messages = mergeMessages(state.messages, incomingMessages);
      const syncedSequence = findLastConsecutiveSequence(messages, state.syncedSequence);
      set({ ...changes, messages, syncedSequence });
    }

    function sendReadSequence(): void {
      // After a failure, the next page shows that the server is behind and this runs again.
      transport.sendReadSequence(get().readSequences.client).catch(() => null);
    }

    async function fetchPage(query: MessagePageQuery): Promise<Page<Message>> {
      const page = await transport.fetchPage(query);
      if (page.clientReadSequence < get().readSequences.client) sendReadSequence();
      get().receiveReadSequence('client', page.clientReadSequence);
      get().receiveReadSequence('accountant', page.accountantReadSequence);
      return page;
    }

    async function loadNewestPage(): Promise<void> {
      set({ syncError: null });
      const { items, nextCursor } = await fetchPage({});
      const syncedSequence = items.at(-1)?.sequence ?? 0;
      addMessages(items, { isLoaded: true, syncedSequence, olderCursor: nextCursor });
    }

    async function loadMissedPages(): Promise<void> {
      const { items, nextCursor } = await fetchPage({ afterSequence: get().syncedSequence });
      addMessages(items, { syncError: null });
      if (nextCursor !== null) await loadMissedPages();
    }

    return {
      messages: [],
      isLoaded: false,
      syncedSequence: 0,
      readSequences: { client: 0, accountant: 0 },
      syncError: null,
      olderCursor: null,
      loadOlderError: null,

      syncMessages: () => {
        const syncNumber = ++latestSyncNumber;
        // A sync in flight can predate the missed message, so the last waiting call follows it.
        return runSyncExclusively(async () => {
          if (syncNumber !== latestSyncNumber) return;
          const loadMessages = get().isLoaded ? loadMissedPages : loadNewestPage;
          await loadMessages().catch((syncError: unknown) => set({ syncError }));
        });
      },

      loadOlderMessages: async () => {
        const cursor = get().olderCursor;
        if (cursor === null || isLoadingOlder) return;
        isLoadingOlder = true;
        set({ loadOlderError: null });
        await fetchPage({ cursor }).then(
          ({ items, nextCursor }) => addMessages(items, { olderCursor: nextCursor }),
          (loadOlderError: unknown) => set({ loadOlderError }),
        );
        isLoadingOlder = false;
      },

      receiveMessage: (message) => {
        addMessages([message]);
        const { isLoaded, syncedSequence, syncMessages } = get();
        if (!isLoaded || syncedSequence < message.sequence) void syncMessages();
      },

      receiveReadSequence: (readerRole, sequence) => {
        const { readSequences } = get();
        if (sequence <= readSequences[readerRole]) return;
        set({ readSequences: { ...readSequences, [readerRole]: sequence } });
      },

      markMessagesRead: () => {
        const { syncedSequence, readSequences, receiveReadSequence } = get();
        if (syncedSequence <= readSequences.client) return;
        receiveReadSequence('client', syncedSequence);
        sendReadSequence();
      },
    };
  });
}

/** `lastKnownCount` comes from the membership, and covers unread messages that are not loaded. */
export function countUnreadMessages(thread: ThreadState, lastKnownCount: number): number {
  const { messages, readSequences, isLoaded } = thread;
  const loadedCount = messages.filter(
    ({ senderRole, sequence }) => senderRole === 'accountant' && sequence > readSequences.client,
  ).length;
  const oldestSequence = messages[0]?.sequence ?? 1;
  const isCountComplete = isLoaded && oldestSequence <= readSequences.client + 1;
  return isCountComplete ? loadedCount : Math.max(loadedCount, lastKnownCount);
}

function findLastConsecutiveSequence(messages: Message[], startSequence: number): number {
  return messages.reduce(
    (lastSequence, { sequence }) => (sequence === lastSequence + 1 ? sequence : lastSequence),
    startSequence,
  );
}
