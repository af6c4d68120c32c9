import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useApi } from '@/src/api/api-context';
import { useSocketEvent } from '@/src/api/socket-context';
import { RequestListsContext, useRequests } from '@/src/features/requests/hooks/useRequests';
import { createRequestList } from '@/src/features/requests/stores/request-list';
import { useOnDocumentUploaded } from '@/src/features/uploads/hooks/useUploads';
import { useOnRoomJoined } from '@/src/features/workspaces/hooks/useOnRoomJoined';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { useOnResume } from '@/src/shared/hooks/useOnResume';
import { memoizeByKey } from '@/src/shared/lib/memoize-by-key';

/** Keeps the requests of every firm up to date, because reminders cover all of them. */
export function RequestsProvider({ children }: PropsWithChildren): ReactNode {
  const api = useApi();
  const workspaces = useWorkspaces();
  const [getRequestList] = useState(() => memoizeByKey((firmId) => createRequestList(api, firmId)));

  return (
    <RequestListsContext value={getRequestList}>
      {workspaces.map(({ id }) => (
        <RequestListSync key={id} firmId={id} />
      ))}
      {children}
    </RequestListsContext>
  );
}

function RequestListSync({ firmId }: { firmId: string }): ReactNode {
  const { refreshItems } = useRequests(firmId);

  function handleFirmChange(changedFirmId: string): void {
    if (changedFirmId === firmId) void refreshItems();
  }

  useEffect(() => void refreshItems(), [refreshItems]);
  useOnResume(() => void refreshItems());
  useOnRoomJoined(handleFirmChange);
  useSocketEvent('request:changed', (event) => handleFirmChange(event.firmId));
  // Uploads also work while the socket is down, and then no event reports the fulfilment.
  useOnDocumentUploaded((document) => {
    if (document.requestId) handleFirmChange(document.firmId);
  });

  return null;
}
