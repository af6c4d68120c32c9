import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadProgress } from '@/src/features/uploads/hooks/useUploads';
import type { UploadJob } from '@/src/features/uploads/lib/upload-job';
import { Banner } from '@/src/shared/feedback/Banner';
import { ProgressBar } from '@/src/shared/ui/ProgressBar';

/** Explains why a document is still on the phone. */
export function UploadStatus({ job }: { job: UploadJob }): ReactNode {
  const { t } = useTranslation();
  const progress = useUploadProgress(job.document.id);

  if (job.state === 'uploading') {
    return <ProgressBar label={t('uploads.progress')} progress={progress} />;
  }
  if (job.state === 'failed' && job.lastError) {
    const message = t(`uploads.explanations.${job.lastError}`, { firmName: job.firm.name });
    return <Banner tone="danger" icon="alert-circle-outline" message={message} />;
  }
  return <Banner tone="warning" icon="cellphone-check" message={t('uploads.queuedExplanation')} />;
}
