import type { ReactNode } from 'react';

import { DraftNotice } from '@/src/features/capture/components/DraftNotice';
import { RemovedFirmNotice } from '@/src/features/capture/components/RemovedFirmNotice';
import { RemovedWorkspaceNotice } from '@/src/features/uploads/components/RemovedWorkspaceNotice';
import { useOptionalCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';

/** Leads to the unsent work that the document list omits: drafts, and a removed firm's jobs. */
export function UnsentWorkNotices(): ReactNode {
  const workspace = useOptionalCurrentWorkspace();

  return (
    <>
      {workspace && <DraftNotice firmId={workspace.id} />}
      <RemovedFirmNotice />
      <RemovedWorkspaceNotice />
    </>
  );
}
