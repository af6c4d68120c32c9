import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';

import { createRequiredContext } from '@/src/shared/lib/required-context';

import type { ApiSocket, ServerEvents } from './socket';

/** The signed-in user's socket. */
export const [SocketContext, useSocket] = createRequiredContext<ApiSocket>('SocketContext');

type SocketEvents = ServerEvents & { connect: () => void };

export function useSocketEvent<EventName extends keyof SocketEvents>(
  eventName: EventName,
  listener: SocketEvents[EventName],
): void {
  // Socket.IO cannot resolve its listener type for a generic event name.
  const socket = useSocket() as Socket;
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const name: string = eventName;
    socket.on(name, handleEvent);
    return () => {
      socket.off(name, handleEvent);
    };
  }, [socket, eventName]);
}
