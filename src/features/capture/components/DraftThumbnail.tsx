import type { ReactNode } from 'react';

import type { DraftPage } from '@/src/features/capture/lib/draft';
import { DocumentThumbnail } from '@/src/features/documents/components/DocumentThumbnail';

/** Shows a placeholder for a pending page, so that a list never decodes full-size photos. */
export function DraftThumbnail({ page }: { page: DraftPage | undefined }): ReactNode {
  const filePath = page?.kind === 'image' ? page.path : undefined;
  const mimeType = page?.kind === 'pdf' ? 'application/pdf' : 'image/jpeg';

  return <DocumentThumbnail filePath={filePath} mimeType={mimeType} />;
}
