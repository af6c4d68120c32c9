import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';

export function useUnreadMessageCount(firmId: string): number {
  return useWorkspaces().find(({ id }) => id === firmId)?.unreadMessageCount ?? 0;
}
