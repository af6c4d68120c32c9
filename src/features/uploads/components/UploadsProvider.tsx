import pLimit from 'p-limit';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/src/device/services';
import { useSession } from '@/src/features/auth/hooks/useSession';
import { useFailureToasts } from '@/src/features/uploads/hooks/useFailureToasts';
import { UploadQueueContext } from '@/src/features/uploads/hooks/useUploads';
import { systemClock } from '@/src/features/uploads/lib/clock';
import { createUploadQueue } from '@/src/features/uploads/stores/upload-queue';
import { useOnRoomJoined } from '@/src/features/workspaces/hooks/useOnRoomJoined';
import { useOnResume } from '@/src/shared/hooks/useOnResume';

// Outlives a session, whose last storage operation can overlap the start of the next session.
const runExclusively = pLimit(1);

export function UploadsProvider({ children }: PropsWithChildren): ReactNode {
  const { fileStorage } = useServices();
  const { api, userId, userData } = useSession();
  const [queue] = useState(() =>
    createUploadQueue({ api, userId, userData, fileStorage, clock: systemClock, runExclusively }),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void queue.startQueue().then(() => setIsRestored(true));
    return queue.stopQueue;
  }, [queue]);

  useOnResume(() => void queue.resumeJobs());
  useFailureToasts(queue);

  // A client who rejoins a firm has a membership again.
  useOnRoomJoined((firmId) => {
    for (const { firm, document, lastError } of queue.store.getState().jobs) {
      if (firm.id === firmId && lastError === 'membership_removed') queue.retryJob(document.id);
    }
  });

  if (!isRestored) return null;
  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}
