import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import { useRemovedFirmDrafts } from '@/src/features/capture/hooks/useRemovedFirmDrafts';
import { Banner } from '@/src/shared/feedback/Banner';

/** Reopens RemovedFirmSheet. Renders nothing when no removed firm has a draft. */
export function RemovedFirmNotice(): ReactNode {
  const { t } = useTranslation();
  const { draftStore } = useCaptureSession();
  const draftCount = useRemovedFirmDrafts().length;

  if (draftCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="file-alert-outline"
      message={t('capture.removedFirm.notice', { count: draftCount })}
      action={{
        label: t('common.view'),
        onPress: () => draftStore.setState({ dismissedFirmIds: [] }),
      }}
    />
  );
}
