import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useServices } from '@/src/device/services';
import { useRequests } from '@/src/features/requests/hooks/useRequests';
import { useUnsentDocumentCount } from '@/src/features/uploads/hooks/useUploads';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';
import { useToday } from '@/src/shared/hooks/useToday';

interface PermissionRequesterProps {
  firmId: string;
  onAnswered: () => void;
}

/**
 * Shows the system's permission prompt once a reminder would help: when the client opens a request
 * that is due later, or has documents waiting for a network.
 */
export function PermissionRequester({ firmId, onAnswered }: PermissionRequesterProps): ReactNode {
  const { notifier } = useServices();
  const pathname = usePathname();
  const today = useToday();
  const isOffline = useIsOffline();
  const hasUnsentDocuments = useUnsentDocumentCount() > 0;
  const request = useRequests(firmId).items.find(({ id }) => pathname === `/requests/${id}`);
  const isDueLater =
    request?.status === 'open' && request.dueDate !== null && request.dueDate > today;
  const isPermissionNeeded = isDueLater || (isOffline && hasUnsentDocuments);
  const handleAnswer = useEffectEvent(onAnswered);

  useEffect(() => {
    if (isPermissionNeeded) notifier.requestPermission().then(handleAnswer, handleAnswer);
  }, [notifier, isPermissionNeeded]);

  return null;
}
