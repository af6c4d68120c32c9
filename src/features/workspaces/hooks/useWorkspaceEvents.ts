import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApi } from '@/src/api/api-context';
import { useSocket, useSocketEvent } from '@/src/api/socket-context';
import { joinWorkspaceRoom } from '@/src/features/workspaces/lib/join-workspace-room';
import type { WorkspaceStores } from '@/src/features/workspaces/stores/workspace-stores';
import { useOnResume } from '@/src/shared/hooks/useOnResume';

/** Joins each workspace's room, and applies changes to memberships and invitations. */
export function useWorkspaceEvents(stores: WorkspaceStores): void {
  const api = useApi();
  const socket = useSocket();
  const firmIds = useStore(
    stores.workspaceList,
    useShallow((state) => state.items.map(({ id }) => id)),
  );

  useEffect(() => {
    const stopFunctions = firmIds.map((firmId) =>
      joinWorkspaceRoom(socket, firmId, {
        onJoined: () => stores.roomJoinListeners.forEach((listener) => listener(firmId)),
        onMembershipRequired: () => stores.removeWorkspace(firmId),
      }),
    );
    return () => stopFunctions.forEach((stop) => stop());
  }, [socket, firmIds, stores]);

  useEffect(() => {
    return api.subscribeToErrors((error, firmId) => {
      if (error.code === 'membership_required' && firmId) stores.removeWorkspace(firmId);
    });
  }, [api, stores]);

  useSocketEvent('membership:removed', ({ firmId }) => stores.removeWorkspace(firmId));
  useSocketEvent('invitation:changed', () => void stores.refreshLists());
  useOnResume(() => void stores.refreshLists());
}
