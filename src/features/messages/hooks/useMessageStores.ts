import type { MessageStores } from '@/src/features/messages/stores/message-stores';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [MessageStoresContext, useGetMessageStores] =
  createRequiredContext<(firmId: string) => MessageStores>('MessageStoresContext');

/** Returns the stores of the current workspace. */
export function useMessageStores(): MessageStores {
  const getMessageStores = useGetMessageStores();
  return getMessageStores(useCurrentWorkspace().id);
}
