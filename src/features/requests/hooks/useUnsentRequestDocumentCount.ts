import { useUploadJobs } from '@/src/features/uploads/hooks/useUploads';

/** Counts the documents for a request that are still on the phone. */
export function useUnsentRequestDocumentCount(requestId: string): number {
  return useUploadJobs().filter((job) => job.document.requestId === requestId).length;
}
