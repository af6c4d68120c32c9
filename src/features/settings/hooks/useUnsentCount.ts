import { useUnsentDocumentCount } from '@/src/features/uploads/hooks/useUploads';

/** Counts the documents that exist only on this phone: queued or failed uploads. */
export function useUnsentCount(): number {
  return useUnsentDocumentCount();
}
