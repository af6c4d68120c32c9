import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/device/services';
import {
  useCaptureSession,
  useDraftSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import type { Draft, DraftPage } from '@/src/features/capture/lib/draft';
import { toDocumentCreate } from '@/src/features/capture/lib/draft-fields';
import { showStorageError } from '@/src/features/capture/lib/storage-error';
import { getDocumentTitle } from '@/src/features/documents/lib/document-labels';
import { getPageFileName } from '@/src/features/documents/lib/file-names';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';

import { DraftThumbnail } from './DraftThumbnail';

/** Opens the system's share sheet for one page of a draft. */
export function PageCopyRow({ draft, page }: { draft: Draft; page: DraftPage }): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { draftFiles } = useCaptureSession();
  const hasTextConsent = useDraftSelector((state) => state.hasTextConsent);
  const document = toDocumentCreate(draft, hasTextConsent);
  const { pageCount } = document;
  const pageIndex = draft.pages.indexOf(page);
  const actionLabel = t('capture.removedFirm.saveCopy');
  const pageLabel = t('capture.pages.title', { pageNumber: pageIndex + 1, pageCount });

  const sharing = useAsyncAction(
    async () => {
      const uri = await draftFiles.createNamedCopy(page, getPageFileName(document, pageIndex, t));
      await fileSharing.shareFile(uri, document.mimeType);
    },
    (error) => showStorageError(error, t),
  );

  return (
    <ListRow
      title={getDocumentTitle(document, t)}
      description={pageCount > 1 ? `${pageLabel} · ${actionLabel}` : actionLabel}
      leading={<DraftThumbnail page={page} />}
      trailing={<Icon name="tray-arrow-down" color="primary" />}
      onPress={() => sharing.run()}
    />
  );
}
