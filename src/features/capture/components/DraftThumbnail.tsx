import type { ReactNode } from 'react';

import { getMimeType, type Draft } from '@/src/features/capture/lib/draft';
import { DocumentThumbnail } from '@/src/features/documents/components/DocumentThumbnail';

/** Shows a placeholder for a pending page, so that a list never decodes full-size photos. */
export function DraftThumbnail({ draft }: { draft: Draft }): ReactNode {
  const [firstPage] = draft.pages;
  const filePath = firstPage?.kind === 'image' ? firstPage.path : undefined;

  return <DocumentThumbnail filePath={filePath} mimeType={getMimeType(draft)} />;
}
