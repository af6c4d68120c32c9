import pLimit from 'p-limit';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@/src/api/socket';
import type { MessageTransport } from '@/src/features/messages/lib/message-transport';
import { createId } from '@/src/shared/lib/id';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createRecordTable } from '@/src/shared/lib/record-table';

import type { ThreadStore } from './thread-store';

const unsentMessageSchema = z.object({
  id: z.string(),
  body: z.string(),
  documentId: z.string().nullable(),
  createdAt: z.string(),
});

export type UnsentMessage = z.infer<typeof unsentMessageSchema> & { status: 'sending' | 'failed' };

export class MessageNotStoredError extends Error {
  constructor(messageId: string) {
    super(`message ${messageId} was neither sent nor written to storage`);
  }
}

export interface OutboxState {
  /** The messages that the thread does not have yet, oldest first. */
  unsentMessages: UnsentMessage[];
  restoreMessages: () => Promise<void>;
  /** Rejects with the reason when the message is not sent. It then stays, as failed. */
  sendMessage: (body: string, documentId: string | null) => Promise<void>;
  /** Sends the same id again, which the server stores only once. Rejects like `sendMessage`. */
  retryMessage: (message: UnsentMessage) => Promise<void>;
  removeMessage: (messageId: string) => void;
}

export function createOutboxStore(
  transport: MessageTransport,
  thread: ThreadStore,
  storage: KeyValueStorage,
): StoreApi<OutboxState> {
  const table = createRecordTable(storage, {
    tableName: 'unsent',
    formatVersion: 1,
    schema: unsentMessageSchema,
  });
  // The server handles events concurrently, so two messages in flight could be stored out of order.
  const runSendExclusively = pLimit(1);

  return createStore<OutboxState>((set, get) => {
    function setStatus(messageId: string, status: UnsentMessage['status']): void {
      const unsentMessages = get().unsentMessages.map((message) =>
        message.id === messageId ? { ...message, status } : message,
      );
      set({ unsentMessages });
    }

    function isInOutbox(messageId: string): boolean {
      return get().unsentMessages.some(({ id }) => id === messageId);
    }

    async function transmitMessage(message: UnsentMessage): Promise<void> {
      const { id, body, documentId, createdAt } = message;
      const deadlineMs = Date.now() + ACKNOWLEDGEMENT_TIMEOUT_MS;
      setStatus(id, 'sending');
      // A full disk must not stop a message that the network can deliver.
      const [write] = await Promise.allSettled([
        table.writeRecord(id, { id, body, documentId, createdAt }),
      ]);
      try {
        await runSendExclusively(async () => {
          if (!isInOutbox(id)) return;
          // To axios, a timeout of 0 means no timeout.
          const timeoutMs = Math.max(deadlineMs - Date.now(), 1);
          const sentMessage = await transport.sendMessage({ id, body, documentId }, timeoutMs);
          thread.getState().receiveMessage(sentMessage);
        });
      } catch (error) {
        if (!isInOutbox(id)) return;
        setStatus(id, 'failed');
        throw write.status === 'rejected' ? new MessageNotStoredError(id) : error;
      }
    }

    function removeDeliveredMessages(): void {
      const { messages } = thread.getState();
      const { unsentMessages, removeMessage } = get();
      unsentMessages
        .filter(({ id }) => messages.some((message) => message.id === id))
        .forEach(({ id }) => removeMessage(id));
    }

    thread.subscribe(removeDeliveredMessages);

    return {
      unsentMessages: [],

      restoreMessages: async () => {
        const ids = await table.listIds();
        const records = await Promise.all(ids.map((id) => table.readRecord(id).catch(() => null)));
        const { unsentMessages } = get();
        const restoredMessages = records
          .filter((record) => record !== null)
          .filter((record) => !isInOutbox(record.id))
          .map((record): UnsentMessage => ({ ...record, status: 'failed' }))
          .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
        set({ unsentMessages: [...restoredMessages, ...unsentMessages] });
        removeDeliveredMessages();
      },

      sendMessage: async (body, documentId) => {
        const record = { id: createId(), body, documentId, createdAt: new Date().toISOString() };
        const message: UnsentMessage = { ...record, status: 'sending' };
        set({ unsentMessages: [...get().unsentMessages, message] });
        await transmitMessage(message);
      },

      retryMessage: transmitMessage,

      removeMessage: (messageId) => {
        set({ unsentMessages: get().unsentMessages.filter(({ id }) => id !== messageId) });
        table.removeRecord(messageId).catch(() => null);
      },
    };
  });
}
