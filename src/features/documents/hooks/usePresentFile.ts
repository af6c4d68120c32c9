import { useServices } from '@/src/device/services';
import { useAuthStore } from '@/src/features/auth/hooks/useAuth';
import { useSession } from '@/src/features/auth/hooks/useSession';

export type FileAction = 'shareFile' | 'openInViewer';

/** Returns a function that passes a file to the system's share sheet or viewer. */
export function usePresentFile(
  action: FileAction,
): (uri: string, mimeType: string) => Promise<void> {
  const { fileSharing } = useServices();
  const authStore = useAuthStore();
  const session = useSession();

  return async (uri, mimeType) => {
    // A download can end after a sign-out, when someone else may be using the phone.
    if (authStore.getState().session === session) await fileSharing[action](uri, mimeType);
  };
}
