import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCaptureSession,
  useDraftSelector,
} from '@/src/features/capture/hooks/useCaptureSession';
import { Banner } from '@/src/shared/feedback/Banner';

export function SaveFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { draftStore, pageRenderer } = useCaptureSession();
  const hasSaveFailed = useDraftSelector((state) => state.hasSaveFailed);

  if (!hasSaveFailed) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={t('capture.review.saveFailed')}
      action={{
        label: t('common.retry'),
        onPress: () => void draftStore.retryFailedWrites().then(pageRenderer.renderPendingPages),
      }}
    />
  );
}
