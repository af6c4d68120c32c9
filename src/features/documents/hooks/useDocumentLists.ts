import type { DocumentLists } from '@/src/features/documents/stores/document-lists';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [DocumentListsContext, useDocumentLists] =
  createRequiredContext<DocumentLists>('DocumentListsContext');
