import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/device/services';
import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import type { Draft, DraftPage } from '@/src/features/capture/lib/draft';
import { toDocumentCreate } from '@/src/features/capture/lib/draft-fields';
import { showStorageError } from '@/src/features/capture/lib/storage-error';
import { getPageFileName } from '@/src/features/documents/lib/file-names';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';

export function PdfRow({ draft, page }: { draft: Draft; page: DraftPage }): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { draftStore, draftFiles } = useCaptureSession();

  const viewing = useAsyncAction(
    async () => {
      const document = toDocumentCreate(draft, draftStore.getState().hasTextConsent);
      const uri = await draftFiles.createNamedCopy(page, getPageFileName(document, 0, t));
      await fileSharing.openInViewer(uri, document.mimeType);
    },
    (error) => showStorageError(error, t),
  );

  return (
    <ListRow
      icon="file-pdf-box"
      title={draft.fileName ?? t('capture.pages.pdf')}
      description={t('capture.pages.openPdf')}
      trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
      onPress={() => viewing.run()}
    />
  );
}
