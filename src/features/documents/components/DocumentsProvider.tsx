import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { useApi } from '@/src/api/api-context';
import { DocumentListsContext } from '@/src/features/documents/hooks/useDocumentLists';
import { createDocumentLists } from '@/src/features/documents/stores/document-lists';
import { useOnDocumentUploaded } from '@/src/features/uploads/hooks/useUploads';

export function DocumentsProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const [lists] = useState(() => createDocumentLists(api));

  useOnDocumentUploaded(lists.addUploadedDocument);

  return <DocumentListsContext value={lists}>{children}</DocumentListsContext>;
}
