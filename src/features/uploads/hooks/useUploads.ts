import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { UploadJob } from '@/src/features/uploads/lib/upload-job';
import type { UploadListener, UploadQueue } from '@/src/features/uploads/stores/upload-queue';
import { useWorkspaces } from '@/src/features/workspaces/hooks/useWorkspaces';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [UploadQueueContext, useUploadQueue] =
  createRequiredContext<UploadQueue>('UploadQueueContext');

/** Returns the user's jobs for all firms, oldest first. */
export function useUploadJobs(): UploadJob[] {
  return useStore(useUploadQueue().store, (state) => state.jobs);
}

/** Returns the jobs that no workspace lists: their firm is removed or their record unreadable. */
export function useJobsWithoutWorkspace(): UploadJob[] {
  const workspaces = useWorkspaces();
  return useUploadJobs().filter(({ firm }) => !workspaces.some(({ id }) => id === firm.id));
}

export function useUploadJobCount(): number {
  return useStore(useUploadQueue().store, (state) => state.jobs.length);
}

export function useFailedJobCount(firmId: string): number {
  return useStore(
    useUploadQueue().store,
    ({ jobs }) => jobs.filter(({ firm, state }) => firm.id === firmId && state === 'failed').length,
  );
}

/** Returns a fraction from 0 to 1. */
export function useUploadProgress(jobId: string): number {
  return useStore(useUploadQueue().store, (state) => state.progressByJobId[jobId] ?? 0);
}

export function useOnDocumentUploaded(listener: UploadListener): void {
  const queue = useUploadQueue();
  const handleUpload = useEffectEvent(listener);

  useEffect(() => queue.subscribeToUploads(handleUpload), [queue]);
}
