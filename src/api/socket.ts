import { io, type Socket } from 'socket.io-client';

import type { Schemas } from './types';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
export const SOCKET_RETRY_DELAY_MS = 5000;

export interface ServerEvents {
  'invitation:changed': (event: Schemas['InvitationChangedEvent']) => void;
  'membership:removed': (event: Schemas['MembershipRemovedEvent']) => void;
  'message:new': (message: Schemas['MessageResponse']) => void;
  'message:read': (event: Schemas['MessageReadEvent']) => void;
  'request:changed': (event: Schemas['RequestChangedEvent']) => void;
}

interface ClientEvents {
  join: (
    payload: Schemas['JoinPayload'],
    acknowledge: (acknowledgement: Schemas['JoinAcknowledgement']) => void,
  ) => void;
  'message:send': (
    payload: Schemas['MessageSendPayload'],
    acknowledge: (acknowledgement: Schemas['MessageSendAcknowledgement']) => void,
  ) => void;
}

export type ApiSocket = Socket<ServerEvents, ClientEvents>;

export function createSocket(apiUrl: string, token: string): ApiSocket {
  return io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
}

/**
 * Connects, and returns the function that disconnects. Socket.IO reconnects by itself after a
 * network failure, but not after the server refuses or closes the connection.
 */
export function maintainConnection(socket: ApiSocket, onClosedByServer: () => void): () => void {
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleClose(): void {
    if (socket.active) return;
    onClosedByServer();
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), SOCKET_RETRY_DELAY_MS);
  }

  socket.on('disconnect', handleClose).on('connect_error', handleClose).connect();

  return () => {
    clearTimeout(reconnectTimer);
    socket.off('disconnect', handleClose).off('connect_error', handleClose).disconnect();
  };
}
