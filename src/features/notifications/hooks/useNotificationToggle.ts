import { useCallback, useEffect, useState } from 'react';
import { z } from 'zod/v3';

import { useSession } from '@/src/features/auth/hooks/useSession';
import { useProfile } from '@/src/features/profile/hooks/useProfile';
import { useAsyncValue } from '@/src/shared/hooks/useAsyncValue';
import { createRecordTable } from '@/src/shared/lib/record-table';

const RECORD_ID = 'preference';
const RECORD_FORMAT = {
  tableName: 'notifications',
  formatVersion: 1,
  schema: z.object({ isEnabled: z.boolean() }),
};

/**
 * Returns the profile's notification toggle, or null while it is unknown. The phone keeps a copy,
 * because documents stay unsent at the very times when the profile cannot be loaded.
 */
export function useNotificationToggle(): boolean | null {
  const { userData } = useSession();
  const isEnabled = useProfile()?.notificationsEnabled;
  const [table] = useState(() => createRecordTable(userData.storage, RECORD_FORMAT));
  const storedRecord = useAsyncValue(useCallback(() => table.readRecord(RECORD_ID), [table])).value;

  useEffect(() => {
    if (isEnabled !== undefined) table.writeRecord(RECORD_ID, { isEnabled }).catch(() => null);
  }, [table, isEnabled]);

  return isEnabled ?? storedRecord?.isEnabled ?? null;
}
