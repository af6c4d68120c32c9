import type { ReactNode } from 'react';

import { RemovedFirmNotice } from '@/src/features/capture/components/RemovedFirmNotice';
import { RemovedWorkspaceNotice } from '@/src/features/uploads/components/RemovedWorkspaceNotice';

/** Leads to the drafts and queued documents that belong to no current workspace. */
export function UnsentWorkNotices(): ReactNode {
  return (
    <>
      <RemovedFirmNotice />
      <RemovedWorkspaceNotice />
    </>
  );
}
