import { useState, type ReactNode } from 'react';

import { useServices } from '@/src/device/services';
import { useDueDateReminders } from '@/src/features/notifications/hooks/useDueDateReminders';
import { useNotificationTaps } from '@/src/features/notifications/hooks/useNotificationTaps';
import { useNotificationToggle } from '@/src/features/notifications/hooks/useNotificationToggle';
import { useUnsentReminder } from '@/src/features/notifications/hooks/useUnsentReminder';
import { createReminderScheduler } from '@/src/features/notifications/lib/reminder-scheduler';
import { useOptionalCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { useSystemSetting } from '@/src/shared/hooks/useSystemSetting';

import { PermissionRequester } from './PermissionRequester';

export function NotificationScheduler(): ReactNode {
  const { notifier } = useServices();
  const [scheduler] = useState(() => createReminderScheduler(notifier));
  const workspace = useOptionalCurrentWorkspace();
  const isToggleOn = useNotificationToggle();
  const { value: permission, reload: reloadPermission } = useSystemSetting(notifier.getPermission);
  const areRemindersEnabled = permission ? permission === 'granted' && isToggleOn : null;

  useDueDateReminders(scheduler, areRemindersEnabled);
  useUnsentReminder(scheduler, areRemindersEnabled);
  useNotificationTaps();

  if (!workspace || !isToggleOn || permission !== 'undetermined') return null;
  return <PermissionRequester firmId={workspace.id} onAnswered={reloadPermission} />;
}
