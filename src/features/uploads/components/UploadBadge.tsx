import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadProgress } from '@/src/features/uploads/hooks/useUploads';
import type { UploadJob } from '@/src/features/uploads/lib/upload-job';
import { Badge } from '@/src/shared/ui/Badge';

// The last byte is sent before the server confirms the document.
const MAX_PERCENTAGE = 99;

export function UploadBadge({ job }: { job: UploadJob }): ReactNode {
  const { t } = useTranslation();
  const percentage = Math.min(Math.round(useUploadProgress(job.document.id) * 100), MAX_PERCENTAGE);

  switch (job.state) {
    case 'queued':
      return <Badge tone="warning" icon="clock-outline" label={t('uploads.queued')} />;
    case 'uploading':
      return <Badge tone="info" icon="arrow-up" label={t('uploads.uploading', { percentage })} />;
    case 'failed':
      return <Badge tone="danger" icon="alert-circle-outline" label={t('uploads.failed')} />;
  }
}
