import { useDraftSelector } from './useCaptureSession';

/** Counts the documents, for all firms, that were captured and are not in the upload queue. */
export function useDraftCount(): number {
  return useDraftSelector((state) => state.drafts.length);
}
