import { usePathname } from 'expo-router';

import { useRequests } from '@/src/features/requests/hooks/useRequests';
import { useUploadJobCount } from '@/src/features/uploads/hooks/useUploads';
import { useIsOffline } from '@/src/shared/hooks/useIsOffline';
import { useToday } from '@/src/shared/hooks/useToday';

/**
 * True while the client views a request that is due later, sends a document while there is such a
 * request, or has a document waiting for a network.
 */
export function useShouldRequestPermission(firmId: string): boolean {
  const pathname = usePathname();
  const today = useToday();
  const isOffline = useIsOffline();
  const hasUnsentDocuments = useUploadJobCount() > 0;
  const upcomingRequests = useRequests(firmId).items.filter(
    ({ status, dueDate }) => status === 'open' && dueDate !== null && dueDate > today,
  );

  if (hasUnsentDocuments) return isOffline || upcomingRequests.length > 0;
  return upcomingRequests.some(({ id }) => pathname === `/requests/${id}`);
}
