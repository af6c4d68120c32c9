import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftCount } from '@/src/features/capture/hooks/useDraftCount';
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
  const draftCount = useDraftCount();
  // The documents of a removed firm can never be sent.
  const jobs = useUploadJobs().filter((job) => workspaces.some(({ id }) => id === job.firm.id));
  const count = isEnabled && !isAppActive ? jobs.length + draftCount : 0;
  const firmId = jobs[0]?.firm.id;

  useEffect(() => {
    return scheduler.applyPlan(() => planUnsentReminder({ count, firmId }, new Date(), t));
  }, [scheduler, count, firmId, t]);
}
