import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/device/services';
import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import { showStorageError } from '@/src/features/capture/lib/storage-error';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';

export function PdfRow({ path, fileName }: { path: string; fileName: string | null }): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { draftFiles } = useCaptureSession();
  const viewing = useAsyncAction(
    async () => fileSharing.openInViewer(await draftFiles.resolveUri(path), 'application/pdf'),
    (error) => showStorageError(error, t),
  );

  return (
    <ListRow
      icon="file-pdf-box"
      title={fileName ?? t('capture.pages.pdf')}
      description={t('capture.pages.openPdf')}
      trailing={<Icon name="open-in-new" size={20} color="textMuted" />}
      onPress={() => viewing.run()}
    />
  );
}
