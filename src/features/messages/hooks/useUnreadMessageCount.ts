import { useStore } from 'zustand';

import { countUnreadMessages } from '@/src/features/messages/stores/thread-store';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';

import { useGetMessageStores } from './useMessageStores';

export function useUnreadMessageCount(firmId: string): number {
  const getMessageStores = useGetMessageStores();
  const lastKnownCount = useWorkspaces().find(({ id }) => id === firmId)?.unreadMessageCount ?? 0;

  return useStore(getMessageStores(firmId).thread, (thread) =>
    countUnreadMessages(thread, lastKnownCount),
  );
}
