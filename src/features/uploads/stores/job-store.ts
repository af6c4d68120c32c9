import { createStore, type StoreApi } from 'zustand/vanilla';

import { isPermanentError } from '@/src/features/uploads/lib/retry-policy';
import type { JobStatus, StoredJob, UploadJob } from '@/src/features/uploads/lib/upload-job';

export interface JobState {
  /** Oldest first. */
  jobs: UploadJob[];
  /** From 0 to 1. It is separate from `jobs`, so that a progress event renders only one row. */
  progressByJobId: Record<string, number>;
  findJob: (jobId: string) => UploadJob | undefined;
  /** Adds the jobs that the store lacks, and replaces those whose record was unreadable. */
  addJobs: (storedJobs: StoredJob[]) => void;
  updateStatus: (jobId: string, status: Partial<JobStatus>) => void;
  setProgress: (jobId: string, progress: number) => void;
  removeJob: (jobId: string) => void;
}

export function createJobStore(): StoreApi<JobState> {
  return createStore<JobState>((set, get) => ({
    jobs: [],
    progressByJobId: {},

    findJob: (jobId) => get().jobs.find((job) => job.document.id === jobId),

    addJobs: (storedJobs) => {
      const jobsById = new Map(get().jobs.map((job) => [job.document.id, job]));
      const newJobs = storedJobs.filter(({ document }) => {
        const knownJob = jobsById.get(document.id);
        return !knownJob || knownJob.lastError === 'record_unreadable';
      });
      if (newJobs.length === 0) return;

      for (const job of newJobs) {
        const state = isPermanentError(job.lastError) ? 'failed' : 'queued';
        jobsById.set(job.document.id, { ...job, state, attemptCount: 0 });
      }
      set({ jobs: [...jobsById.values()].sort((a, b) => a.sequence - b.sequence) });
    },

    updateStatus: (jobId, status) =>
      set({
        jobs: get().jobs.map((job) => (job.document.id === jobId ? { ...job, ...status } : job)),
      }),

    setProgress: (jobId, progress) => {
      const { progressByJobId, findJob, updateStatus } = get();
      set({ progressByJobId: { ...progressByJobId, [jobId]: progress } });
      if (findJob(jobId)?.state === 'queued') updateStatus(jobId, { state: 'uploading' });
    },

    removeJob: (jobId) => {
      const progressByJobId = { ...get().progressByJobId };
      delete progressByJobId[jobId];
      set({ jobs: get().jobs.filter((job) => job.document.id !== jobId), progressByJobId });
    },
  }));
}
