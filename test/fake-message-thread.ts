import type { Schemas } from '@/src/api/types';
import type { Message } from '@/src/features/messages/lib/message';
import type {
  MessagePageQuery,
  MessageTransport,
} from '@/src/features/messages/lib/message-transport';

import { createDocument, HARBOUR_FIRM, TEST_USER } from './fixtures';
import type { TestApp } from './test-app';

/** The server's side of one thread: gapless sequences, idempotent sends and pages both ways. */
export class FakeMessageThread {
  readonly messages: Message[] = [];
  readonly readSequences = { client: 0, accountant: 0 };
  pageSize = 50;

  constructor(readonly firmId = HARBOUR_FIRM.id) {}

  addAccountantMessage(body = `Message ${this.messages.length + 1}`) {
    return this.addMessage('accountant', { id: `message-${this.messages.length + 1}`, body });
  }

  addAccountantMessages(count: number) {
    return Array.from({ length: count }, () => this.addAccountantMessage());
  }

  addMessage(
    senderRole: Message['senderRole'],
    { id, body, documentId }: Schemas['MessageCreate'],
  ) {
    const storedMessage = this.messages.find((message) => message.id === id);
    if (storedMessage) return storedMessage;

    const message = createMessage({
      id,
      body,
      senderRole,
      firmId: this.firmId,
      sequence: this.messages.length + 1,
      documentId: documentId ?? null,
      document: documentId ? createDocument({ id: documentId }) : null,
    });
    this.messages.push(message);
    return message;
  }

  markRead(readerRole: Message['senderRole'], sequence: number): undefined {
    this.readSequences[readerRole] = Math.max(this.readSequences[readerRole], sequence);
  }

  getPage({ cursor, afterSequence }: MessagePageQuery): Schemas['MessageListResponse'] {
    const isForward = afterSequence !== undefined;
    const candidates = this.messages.slice(afterSequence, cursor ? Number(cursor) : undefined);
    const remainingCount = candidates.length - this.pageSize;
    return {
      items: isForward ? candidates.slice(0, this.pageSize) : candidates.slice(-this.pageSize),
      nextCursor: remainingCount > 0 ? String(remainingCount) : null,
      latestSequence: this.messages.length,
      clientReadSequence: this.readSequences.client,
      accountantReadSequence: this.readSequences.accountant,
    };
  }

  createTransport(): MessageTransport {
    return {
      fetchPage: (query) => Promise.resolve(this.getPage(query)),
      sendMessage: (message) => Promise.resolve(this.addMessage('client', message)),
      sendReadSequence: (sequence) => Promise.resolve(this.markRead('client', sequence)),
    };
  }
}

/** Answers the app's message calls, over HTTP and over the socket, from `threads`. */
export function serveMessageThreads({ server, socket }: TestApp, threads: FakeMessageThread[]) {
  function getThread(firmId: string | undefined) {
    const thread = threads.find((candidate) => candidate.firmId === firmId);
    if (!thread) throw new Error(`no thread has firmId ${firmId}`);
    return thread;
  }

  server.setHandler('get', '/firms/{firmId}/messages', ({ path, query }) =>
    getThread(path.firmId).getPage(query),
  );
  server.setHandler('post', '/firms/{firmId}/messages', ({ path, body }) =>
    getThread(path.firmId).addMessage('client', body),
  );
  server.setHandler('post', '/firms/{firmId}/messages/read', ({ path, body }) =>
    getThread(path.firmId).markRead('client', body.sequence),
  );
  socket.setHandler('message:send', (payload: Schemas['MessageSendPayload']) => ({
    message: getThread(payload.firmId).addMessage('client', payload),
    error: null,
  }));
}

export function createMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${overrides.sequence ?? 1}`,
    firmId: HARBOUR_FIRM.id,
    userId: TEST_USER.id,
    sequence: 1,
    senderRole: 'accountant',
    body: 'Thanks, Sam.',
    documentId: null,
    document: null,
    sentAt: '2027-01-09T09:32:00',
    readAt: null,
    retainUntil: '2032-01-09',
    ...overrides,
  };
}
