import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadJobs, useUploadQueue } from '@/src/features/uploads/hooks/useUploads';
import { isPermanentError } from '@/src/features/uploads/lib/retry-policy';
import { Banner } from '@/src/shared/feedback/Banner';
import { OfflineBanner } from '@/src/shared/feedback/OfflineBanner';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';

/** Counts the firm's unsent documents. If all await a network, it replaces the offline notice. */
export function UnsentBanner({ firmId }: { firmId: string }): ReactNode {
  const { t } = useTranslation();
  const { retryJob } = useUploadQueue();
  const isOffline = useIsOffline();
  const jobs = useUploadJobs().filter(({ firm }) => firm.id === firmId);
  const isAwaitingNetwork = isOffline && !jobs.some(({ lastError }) => isPermanentError(lastError));
  const retryAllAction = {
    label: t('uploads.retryAll'),
    onPress: () => jobs.forEach(({ document }) => retryJob(document.id)),
  };

  if (jobs.length === 0) return <OfflineBanner />;
  return (
    <>
      {!isAwaitingNetwork && <OfflineBanner />}
      <Banner
        tone="warning"
        icon={isOffline ? 'cloud-off-outline' : 'cloud-upload-outline'}
        message={t(isAwaitingNetwork ? 'uploads.unsentOffline' : 'uploads.unsent', {
          count: jobs.length,
        })}
        action={jobs.some(({ state }) => state === 'failed') ? retryAllAction : undefined}
      />
    </>
  );
}
