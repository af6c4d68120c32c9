import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { z } from 'zod/v3';

import { useServices } from '@/src/device/services';
import { useSession } from '@/src/features/auth/hooks/useSession';
import { useShouldRequestPermission } from '@/src/features/notifications/hooks/useShouldRequestPermission';
import { useIsAppLocked } from '@/src/shared/hooks/useIsAppLocked';
import { createRecordTable } from '@/src/shared/lib/record-table';

const RECORD_ID = 'prompt';
const RECORD_FORMAT = {
  tableName: 'notification-permission',
  formatVersion: 1,
  schema: z.object({ wasShown: z.boolean() }),
};

interface PermissionRequesterProps {
  firmId: string;
  onAnswered: () => void;
}

/** Shows the system's permission prompt once, at the first moment when a reminder would help. */
export function PermissionRequester({ firmId, onAnswered }: PermissionRequesterProps): ReactNode {
  const { notifier } = useServices();
  const { userData } = useSession();
  const isAppLocked = useIsAppLocked();
  const isPermissionNeeded = useShouldRequestPermission(firmId) && !isAppLocked;

  const requestPermissionOnce = useEffectEvent(async () => {
    // After one refusal, Android still reports the permission as undetermined.
    const table = createRecordTable(userData.storage, RECORD_FORMAT);
    if ((await table.readRecord(RECORD_ID))?.wasShown) return;
    await table.writeRecord(RECORD_ID, { wasShown: true });
    await notifier.requestPermission();
    onAnswered();
  });

  useEffect(() => {
    // The toggle in Settings can still ask after a failure.
    if (isPermissionNeeded) requestPermissionOnce().catch(() => null);
  }, [isPermissionNeeded]);

  return null;
}
