import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/src/device/services';
import { useSession } from '@/src/features/auth/hooks/useSession';
import { CaptureSessionContext } from '@/src/features/capture/hooks/useCaptureSession';
import { openReview } from '@/src/features/capture/lib/navigation';
import { createCaptureSession } from '@/src/features/capture/stores/capture-session';
import { useUploadQueue } from '@/src/features/uploads/hooks/useUploads';

export function CaptureProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { api, userData } = useSession();
  const { enqueueUploadJob } = useUploadQueue();
  const [session] = useState(() =>
    createCaptureSession({ api, services, userData, enqueueUploadJob, openReview }),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    session.draftStore.setState({ isActive: true });
    // Drafts that cannot be read now stay in storage, and must not keep the app from opening.
    void Promise.allSettled([session.restoreSession()]).then(() => setIsRestored(true));
    return () => session.draftStore.setState({ isActive: false });
  }, [session]);

  if (!isRestored) return null;
  return <CaptureSessionContext value={session}>{children}</CaptureSessionContext>;
}
