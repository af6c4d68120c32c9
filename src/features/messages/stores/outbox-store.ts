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
  // The server handles events concurrently, so two messages in flight could swap places.
  const runSendExclusively = pLimit(1);

  return createStore<OutboxState>((set, get) => {
    function setStatus(messageId: string, status: UnsentMessage['status']): void {
      const unsentMessages = get().unsentMessages.map((message) =>
        message.id === messageId ? { ...message, status } : message,
      );
      set({ unsentMessages });
    }

    async function transmitMessage({ id, body, documentId }: UnsentMessage): Promise<void> {
      const deadlineMs = Date.now() + ACKNOWLEDGEMENT_TIMEOUT_MS;
      setStatus(id, 'sending');
      try {
        const message = await runSendExclusively(() =>
          // To axios, a timeout of 0 means no timeout.
          transport.sendMessage({ id, body, documentId }, Math.max(deadlineMs - Date.now(), 1)),
        );
        thread.getState().receiveMessage(message);
      } catch (error) {
        setStatus(id, 'failed');
        throw error;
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
          .filter((record) => !unsentMessages.some(({ id }) => id === record.id))
          .map((record): UnsentMessage => ({ ...record, status: 'failed' }))
          .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
        set({ unsentMessages: [...restoredMessages, ...unsentMessages] });
        removeDeliveredMessages();
      },

      sendMessage: async (body, documentId) => {
        const record = { id: createId(), body, documentId, createdAt: new Date().toISOString() };
        const message: UnsentMessage = { ...record, status: 'sending' };
        set({ unsentMessages: [...get().unsentMessages, message] });
        // A full disk must not stop a message that the network can deliver.
        await table.writeRecord(record.id, record).catch(() => null);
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
