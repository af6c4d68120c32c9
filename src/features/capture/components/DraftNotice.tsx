import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDraftSelector,
  usePickerSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import { selectBatch } from '@/src/features/capture/lib/draft';
import { openReview } from '@/src/features/capture/lib/navigation';
import { Banner } from '@/src/shared/feedback/Banner';

/** Leads back to the firm's drafts. Renders nothing when it has none. */
export function DraftNotice({ firmId }: { firmId: string }): ReactNode {
  const { t } = useTranslation();
  const draftCount = useDraftSelector((state) => selectBatch(state.drafts, firmId).length);
  const closeSourceSheet = usePickerSelector((state) => state.closeSourceSheet);

  if (draftCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="file-document-edit-outline"
      message={t('capture.resume.draftCount', { count: draftCount })}
      action={{
        label: t('common.continue'),
        onPress: () => {
          closeSourceSheet();
          openReview(firmId);
        },
      }}
    />
  );
}
