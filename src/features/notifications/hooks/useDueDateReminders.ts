import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  planDueDateReminders,
  type FirmRequests,
} from '@/src/features/notifications/lib/due-date-reminders';
import type { ReminderScheduler } from '@/src/features/notifications/lib/reminder-scheduler';
import { useGetRequestList } from '@/src/features/requests/hooks/useRequests';
import { useWorkspaceStores } from '@/src/features/workspaces/hooks/useWorkspaces';

/** Changes nothing while `isEnabled` is null or the firms are unknown, as on an offline launch. */
export function useDueDateReminders(scheduler: ReminderScheduler, isEnabled: boolean | null): void {
  const { t } = useTranslation();
  const getRequestList = useGetRequestList();
  const { items: workspaces, isLoaded } = useStore(useWorkspaceStores().workspaceList);

  useEffect(() => {
    if (isEnabled === null || (isEnabled && !isLoaded)) return;

    function listFirmRequests(): FirmRequests[] {
      return workspaces.map(({ id, name }) => {
        const list = getRequestList(id).getState();
        return { firmId: id, firmName: name, requests: list.isLoaded ? list.items : null };
      });
    }

    function startUpdate(): () => void {
      return scheduler.applyPlan((scheduledIds) =>
        planDueDateReminders(isEnabled ? listFirmRequests() : [], scheduledIds, new Date(), t),
      );
    }

    let cancelUpdate = startUpdate();
    const unsubscribeFunctions = workspaces.map(({ id }) =>
      getRequestList(id).subscribe(() => {
        cancelUpdate();
        cancelUpdate = startUpdate();
      }),
    );
    return () => {
      cancelUpdate();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [scheduler, isEnabled, isLoaded, workspaces, getRequestList, t]);
}
