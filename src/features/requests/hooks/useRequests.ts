import { useStore } from 'zustand';

import type { DocumentRequest } from '@/src/features/requests/lib/document-request';
import type { ListState, ListStore } from '@/src/shared/lib/list-store';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [RequestListsContext, useGetRequestList] =
  createRequiredContext<(firmId: string) => ListStore<DocumentRequest>>('RequestListsContext');

/** Returns all the firm's requests, whatever their status, newest first. */
export function useRequests(firmId: string): ListState<DocumentRequest> {
  const getRequestList = useGetRequestList();
  return useStore(getRequestList(firmId));
}
