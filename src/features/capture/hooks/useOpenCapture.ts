import type { DraftRequest } from '@/src/features/capture/lib/draft';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';

import { usePickerSelector } from './useCaptureSession';

/** Returns the function that opens Capture for the current firm, with `request` preselected. */
export function useOpenCapture(): (request?: DraftRequest) => void {
  const firm = useCurrentWorkspace();
  const openSourceSheet = usePickerSelector((state) => state.openSourceSheet);

  return (request) => openSourceSheet({ firm, request: request ?? null });
}
