import { useServices } from '@/src/device/services';
import { useAuthStore } from '@/src/features/auth/hooks/useAuth';
import { useSession } from '@/src/features/auth/hooks/useSession';
import { useWorkspaceStores } from '@/src/features/workspaces/hooks/useWorkspaces';

export type FileAction = 'shareFile' | 'openInViewer';

/** Returns a function that waits for a file, and passes it to the share sheet or viewer. */
export function usePresentFile(
  action: FileAction,
): (pendingUri: Promise<string>, mimeType: string) => Promise<void> {
  const { fileSharing } = useServices();
  const { refreshLists } = useWorkspaceStores();
  const authStore = useAuthStore();
  const session = useSession();

  return async (pendingUri, mimeType) => {
    const uri = await pendingUri.catch((error: unknown) => {
      // Downloads bypass the API client, so this call detects an ended session or membership.
      void refreshLists();
      throw error;
    });
    // A download can end after a sign-out, when someone else may be using the phone.
    if (authStore.getState().session === session) await fileSharing[action](uri, mimeType);
  };
}
