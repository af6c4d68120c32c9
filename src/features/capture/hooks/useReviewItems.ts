import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import type { Draft } from '@/src/features/capture/lib/draft';
import { createReviewItems, type ReviewItem } from '@/src/features/capture/lib/review-items';
import { useUploadJobs } from '@/src/features/uploads/hooks/useUploads';
import { useOnResume } from '@/src/shared/hooks/useOnResume';

import { useCaptureSession, useDraftSelector } from './useCaptureSession';

const SEARCH_DELAY_MS = 400;
const MAX_SEARCH_DELAY_MS = 2000;

/** Derives the review of `batch`, and asks the server about duplicates as the details change. */
export function useReviewItems(batch: Draft[]): ReviewItem[] {
  const hasTextConsent = useDraftSelector((state) => state.hasTextConsent);
  const { matchedSearchKeys, searchSentDocuments } = useStore(useCaptureSession().duplicateStore);
  const firmId = batch[0]?.firm.id;
  const draftIds = batch.map(({ id }) => id);
  const queuedFingerprints = useUploadJobs()
    .filter(({ firm, document }) => firm.id === firmId && !draftIds.includes(document.id))
    .map(({ document, firstFileSha256 }) => ({ ...document, sha256: firstFileSha256 }));
  const items = createReviewItems(batch, { hasTextConsent, queuedFingerprints, matchedSearchKeys });

  const scheduleSearch = useDebouncedCallback(searchSentDocuments, SEARCH_DELAY_MS, {
    maxWait: MAX_SEARCH_DELAY_MS,
  });
  useEffect(() => void scheduleSearch(items), [items, scheduleSearch]);
  useOnResume(() => void scheduleSearch(items));

  return items;
}
