import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/device/services';
import { useCaptureSession, useDraftState } from '@/src/features/capture/hooks/useCaptureSession';
import { getMimeType, type Draft } from '@/src/features/capture/lib/draft';
import { getDraftFields } from '@/src/features/capture/lib/draft-fields';
import { showStorageError } from '@/src/features/capture/lib/storage-error';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow } from '@/src/shared/ui/ListRow';

import { DraftThumbnail } from './DraftThumbnail';

/** Opens the system's share sheet for each of the draft's files in turn. */
export function DraftCopyRow({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { draftFiles } = useCaptureSession();
  const hasTextConsent = useDraftState((state) => state.hasTextConsent);
  const { supplier } = getDraftFields(draft, hasTextConsent);

  const sharing = useAsyncAction(
    async () => {
      for (const page of draft.pages) {
        const uri = await draftFiles.resolveUri(
          page.kind === 'pending' ? page.sourcePath : page.path,
        );
        await fileSharing.shareFile(uri, getMimeType(draft));
      }
    },
    (error) => showStorageError(error, t),
  );

  return (
    <ListRow
      title={supplier.value ?? draft.fileName ?? t('capture.photo')}
      description={t('capture.removedFirm.saveCopy')}
      leading={<DraftThumbnail draft={draft} />}
      trailing={<Icon name="tray-arrow-down" color="primary" />}
      onPress={() => sharing.run()}
    />
  );
}
