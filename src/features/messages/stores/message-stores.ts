import type { StoreApi } from 'zustand';

import type { MessageTransport } from '@/src/features/messages/lib/message-transport';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';

import { createComposerStore, type ComposerState } from './composer-store';
import { createOutboxStore, type OutboxState } from './outbox-store';
import { createThreadStore, type ThreadStore } from './thread-store';

/** The state of the conversation with one firm. */
export interface MessageStores {
  thread: ThreadStore;
  outbox: StoreApi<OutboxState>;
  composer: StoreApi<ComposerState>;
}

export function createMessageStores(
  transport: MessageTransport,
  storage: KeyValueStorage,
): MessageStores {
  const thread = createThreadStore(transport);
  return {
    thread,
    outbox: createOutboxStore(transport, thread, storage),
    composer: createComposerStore(storage),
  };
}

export async function loadMessageStores({
  thread,
  outbox,
  composer,
}: MessageStores): Promise<void> {
  await Promise.allSettled([
    thread.getState().syncMessages(),
    outbox.getState().restoreMessages(),
    composer.getState().restoreDraft(),
  ]);
}
