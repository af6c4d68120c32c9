import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod/v3';

import { useServices } from '@/src/device/services';
import { useOpenInWorkspace } from '@/src/features/workspaces/hooks/useOpenInWorkspace';

// The system keeps notifications across app updates, so new fields must be optional.
const tapDataSchema = z.object({ firmId: z.string(), requestId: z.string().optional() });

/** Opens the request of a due-date reminder, or the Documents tab for unsent documents. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const openInWorkspace = useOpenInWorkspace();

  const handleTap = useEffectEvent((data: unknown) => {
    const result = tapDataSchema.safeParse(data);
    if (!result.success) return;
    const { firmId, requestId } = result.data;
    if (requestId) openInWorkspace({ firmId, tab: '/requests', screen: `/requests/${requestId}` });
    else openInWorkspace({ firmId, tab: '/documents' });
  });

  useEffect(() => notifier.subscribeToTaps(handleTap), [notifier]);
}
