import type { ApiClient } from '@/src/api/api-client';
import { ApiError } from '@/src/api/api-error';
import type { ApiSocket } from '@/src/api/socket';
import type { Schemas } from '@/src/api/types';

import type { Message } from './message';

export interface MessagePageQuery {
  cursor?: string;
  afterSequence?: number;
}

/** The server calls of one thread. Each rejects with ApiError. */
export interface MessageTransport {
  fetchPage: (query: MessagePageQuery) => Promise<Schemas['MessageListResponse']>;
  sendMessage: (message: Schemas['MessageCreate'], timeoutMs: number) => Promise<Message>;
  sendReadSequence: (sequence: number) => Promise<void>;
}

export function createMessageTransport(
  api: ApiClient,
  socket: ApiSocket,
  firmId: string,
): MessageTransport {
  const path = { firmId };
  // After a change of network, a dead socket stays `connected` until its ping times out.
  let timedOutSocketId: string | undefined;

  return {
    fetchPage: (query) => api.get('/firms/{firmId}/messages', { path, query }),

    sendMessage: async (body, timeoutMs) => {
      // HTTP fails at once without a network, and works on networks that block WebSockets.
      if (!socket.connected || socket.id === timedOutSocketId) {
        return api.post('/firms/{firmId}/messages', { path, body, timeout: timeoutMs });
      }
      const socketId = socket.id;
      const acknowledgement = (await socket
        .timeout(timeoutMs)
        .emitWithAck('message:send', { ...body, firmId })
        .catch(() => null)) as Schemas['MessageSendAcknowledgement'] | null;
      if (!acknowledgement) timedOutSocketId = socketId;
      if (!acknowledgement?.message) throw new ApiError(acknowledgement?.error?.code ?? 'timeout');
      return acknowledgement.message;
    },

    sendReadSequence: (sequence) =>
      api.post('/firms/{firmId}/messages/read', { path, body: { sequence } }),
  };
}
