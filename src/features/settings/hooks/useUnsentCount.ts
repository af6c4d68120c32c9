import { useDraftCount } from '@/src/features/capture/hooks/useDraftCount';
import { useUploadJobCount } from '@/src/features/uploads/hooks/useUploads';

/** Counts the documents that exist only on this phone: drafts, and queued or failed uploads. */
export function useUnsentCount(): number {
  return useDraftCount() + useUploadJobCount();
}
