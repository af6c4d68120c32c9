import { useCallback } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useApi } from '@/src/api/api-context';
import type { Schemas } from '@/src/api/types';
import type { DocumentFilters } from '@/src/features/documents/lib/document-filters';
import { useOnDocumentUploaded } from '@/src/features/uploads/hooks/useUploads';
import { useAsyncValue } from '@/src/shared/hooks/useAsyncValue';
import { useOnResume } from '@/src/shared/hooks/useOnResume';

// A batch of uploads causes a reload at its start and its end, not one for each document.
const RELOAD_DELAY_MS = 500;

export interface SummaryResult {
  value: Schemas['DocumentSummaryResponse'] | undefined;
  error: unknown;
  reload: () => void;
}

/** Loads the count and totals of the uploaded documents that match the filters. */
export function useDocumentSummary(
  firmId: string,
  { category, search, dateFrom, dateTo }: Omit<DocumentFilters, 'requestId'>,
): SummaryResult {
  const api = useApi();
  const fetchSummary = useCallback(
    () =>
      api.get('/firms/{firmId}/documents/summary', {
        path: { firmId },
        query: { category, search, dateFrom, dateTo },
      }),
    [api, firmId, category, search, dateFrom, dateTo],
  );
  const summary = useAsyncValue(fetchSummary);

  useOnResume(summary.reload);
  useOnDocumentUploaded(useDebouncedCallback(summary.reload, RELOAD_DELAY_MS, { leading: true }));

  return summary;
}
