import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/device/services';
import {
  useCaptureSession,
  useDraftSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import type { Draft } from '@/src/features/capture/lib/draft';
import { toDocumentCreate } from '@/src/features/capture/lib/draft-fields';
import { showStorageError } from '@/src/features/capture/lib/storage-error';
import { getDocumentTitle } from '@/src/features/documents/lib/document-labels';
import { getPageFileName } from '@/src/features/documents/lib/file-names';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';

import { DraftThumbnail } from './DraftThumbnail';

/** Opens the system's share sheet for each of the draft's files in turn. */
export function DraftCopyRow({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { draftFiles } = useCaptureSession();
  const hasTextConsent = useDraftSelector((state) => state.hasTextConsent);
  const document = toDocumentCreate(draft, hasTextConsent);

  const sharing = useAsyncAction(
    async () => {
      for (const [pageIndex, page] of draft.pages.entries()) {
        const uri = await draftFiles.createNamedCopy(page, getPageFileName(document, pageIndex, t));
        await fileSharing.shareFile(uri, document.mimeType);
      }
    },
    (error) => showStorageError(error, t),
  );

  return (
    <ListRow
      title={getDocumentTitle(document, t)}
      description={t('capture.removedFirm.saveCopy')}
      leading={<DraftThumbnail draft={draft} />}
      trailing={<Icon name="tray-arrow-down" color="primary" />}
      onPress={() => sharing.run()}
    />
  );
}
