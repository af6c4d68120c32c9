import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { UploadJob } from '@/src/features/uploads/lib/upload-job';
import type { UploadQueue } from '@/src/features/uploads/stores/upload-queue';
import { showToast } from '@/src/shared/feedback/toast';

/** Reports a failure on whichever screen is open, while the client may still have the paper. */
export function useFailureToasts({ store }: UploadQueue): void {
  const { t } = useTranslation();

  useEffect(() => {
    return store.subscribe(({ jobs }, { jobs: previousJobs }) => {
      const job = jobs.find((currentJob) => hasJustFailed(currentJob, previousJobs));
      // The removal of a workspace has its own toast and notice.
      if (!job || job.lastError === 'membership_removed') return;
      showToast('error', t('uploads.failureToast', { firmName: job.firm.name }));
    });
  }, [store, t]);
}

function hasJustFailed(job: UploadJob, previousJobs: UploadJob[]): boolean {
  return (
    job.state === 'failed' &&
    previousJobs.some(
      ({ document, state }) => document.id === job.document.id && state !== 'failed',
    )
  );
}
