import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCaptureSession } from '@/src/features/capture/hooks/useCaptureSession';
import type { ReminderScheduler } from '@/src/features/notifications/lib/reminder-scheduler';
import { planUnsentReminder } from '@/src/features/notifications/lib/unsent-reminder';
import { useUploadJobs } from '@/src/features/uploads/hooks/useUploads';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { useIsAppActive } from '@/src/shared/hooks/useIsAppActive';

/** Uploads run only while the app is open, so leaving it with unsent documents sets a reminder. */
export function useUnsentReminder(scheduler: ReminderScheduler, isEnabled: boolean | null): void {
  const { t } = useTranslation();
  const isAppActive = useIsAppActive();
  const workspaces = useWorkspaces();
  const jobs = useUploadJobs();
  const drafts = useStore(useCaptureSession().draftStore, (state) => state.drafts);
  // The documents of a removed firm can never be sent.
  const documents = [...jobs, ...drafts].filter(({ firm }) =>
    workspaces.some(({ id }) => id === firm.id),
  );
  const count = isEnabled && !isAppActive ? documents.length : 0;
  const firmId = jobs.find((job) => documents.includes(job))?.firm.id;

  useEffect(() => {
    return scheduler.applyPlan(() => planUnsentReminder({ count, firmId }, new Date(), t));
  }, [scheduler, count, firmId, t]);
}
