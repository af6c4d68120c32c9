import type { Draft } from '@/src/features/capture/lib/draft';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';

import { useDraftSelector } from './useCaptureSession';

/** Returns the drafts for firms that the client no longer belongs to. */
export function useRemovedFirmDrafts(): Draft[] {
  const workspaces = useWorkspaces();
  const drafts = useDraftSelector((state) => state.drafts);

  return drafts.filter(({ firm }) => !workspaces.some(({ id }) => id === firm.id));
}
