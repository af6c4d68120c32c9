import { useLocalSearchParams } from 'expo-router';

import {
  toJobEntry,
  toUploadedEntry,
  type DocumentEntry,
} from '@/src/features/documents/lib/document-entry';
import { useUploadJobs } from '@/src/features/uploads/hooks/useUploads';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';

import { useDocument } from './useDocument';

interface RouteDocument {
  entry: DocumentEntry | undefined;
  error: unknown;
  reload: () => void;
}

/** Returns the route's document: from the queue while it is unsent, and then from the server. */
export function useRouteDocument(): RouteDocument {
  const { documentId } = useLocalSearchParams<{ documentId: string }>();
  const job = useUploadJobs().find(({ document }) => document.id === documentId);
  const { document, error, reload } = useDocument(useCurrentWorkspace().id, documentId);

  return { entry: document ? toUploadedEntry(document) : job && toJobEntry(job), error, reload };
}
