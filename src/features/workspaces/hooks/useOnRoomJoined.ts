import { useEffect, useEffectEvent } from 'react';

import { useWorkspaceStores } from './useWorkspaces';

/** Calls `listener` when a firm's events start to arrive, which is when to fetch missed changes. */
export function useOnRoomJoined(listener: (firmId: string) => void): void {
  const { roomJoinListeners } = useWorkspaceStores();
  const handleJoin = useEffectEvent(listener);

  useEffect(() => {
    roomJoinListeners.add(handleJoin);
    return () => {
      roomJoinListeners.delete(handleJoin);
    };
  }, [roomJoinListeners]);
}
