import type { StoreApi } from 'zustand/vanilla';

import type { Schemas } from '@/src/api/types';
import {
  createJobStorage,
  type JobStorageDependencies,
} from '@/src/features/uploads/lib/job-storage';
import { getFailureOutcome, isPermanentError } from '@/src/features/uploads/lib/retry-policy';
import {
  uploadDocument,
  type UploadDependencies,
} from '@/src/features/uploads/lib/upload-document';
import type { JobStatus, UploadJob, UploadJobInput } from '@/src/features/uploads/lib/upload-job';

import { createJobStore, type JobState } from './job-store';

const MAX_CONCURRENT_UPLOADS = 2;

export type UploadListener = (document: Schemas['DocumentResponse']) => void;

export interface UploadQueue {
  store: StoreApi<JobState>;
  /** Resolves when the stored jobs are in the store. Never rejects. */
  startQueue: () => Promise<void>;
  /** Aborts requests and cancels timers. The jobs stay in storage. */
  stopQueue: () => void;
  /** Starts the retry schedule again for every job that a working connection could complete. */
  resumeJobs: () => Promise<void>;
  /** Resolves when the files and the job are stored. It waits for no network call. */
  enqueueUploadJob: (input: UploadJobInput) => Promise<void>;
  retryJob: (jobId: string) => void;
  discardJob: (jobId: string) => Promise<void>;
  /** `listener` is called just before the document's job leaves the store. */
  subscribeToUploads: (listener: UploadListener) => () => void;
}

export function createUploadQueue(
  dependencies: JobStorageDependencies & UploadDependencies,
): UploadQueue {
  const storage = createJobStorage(dependencies);
  const store = createJobStore();
  const { findJob, addJobs, updateStatus, setProgress, removeJob } = store.getState();
  const uploadListeners = new Set<UploadListener>();
  const attemptsByJobId = new Map<string, AbortController>();
  const timerCancellersByJobId = new Map<string, () => void>();
  let lastSequence = 0;
  let isRunning = false;

  function startReadyJobs(): void {
    for (const job of store.getState().jobs) {
      if (!isRunning || attemptsByJobId.size >= MAX_CONCURRENT_UPLOADS) return;
      const { id } = job.document;
      const isScheduled = attemptsByJobId.has(id) || timerCancellersByJobId.has(id);
      if (job.state === 'queued' && !isScheduled) void runAttempt(job);
    }
  }

  async function runAttempt(job: UploadJob): Promise<void> {
    const { id } = job.document;
    const attempt = new AbortController();
    attemptsByJobId.set(id, attempt);
    try {
      const document = await uploadDocument(job, {
        ...dependencies,
        signal: attempt.signal,
        onProgress: (progress) => {
          // axios throttles progress events, so one can arrive after its attempt has ended.
          if (attemptsByJobId.get(id) === attempt) setProgress(id, progress);
        },
      });
      // A record that cannot be removed is loaded again, and the server confirms it again.
      await storage.removeJob(job).catch(() => null);
      uploadListeners.forEach((listener) => listener(document));
      removeJob(id);
    } catch (error) {
      if (attempt.signal.aborted) updateStatus(id, { state: 'queued' });
      else recordFailure(id, error);
    }
    attemptsByJobId.delete(id);
    startReadyJobs();
  }

  function recordFailure(jobId: string, error: unknown): void {
    const attemptCount = (findJob(jobId)?.attemptCount ?? 0) + 1;
    const { status, retryDelayMs } = getFailureOutcome(error, attemptCount);
    saveStatus(jobId, status);
    if (retryDelayMs === null) return;

    const cancelTimer = dependencies.clock.startTimer(() => {
      timerCancellersByJobId.delete(jobId);
      startReadyJobs();
    }, retryDelayMs);
    timerCancellersByJobId.set(jobId, cancelTimer);
  }

  function saveStatus(jobId: string, status: JobStatus): void {
    updateStatus(jobId, status);
    // After a failed write the record keeps its previous status, and the job is still complete.
    storage.saveStatus(jobId, status).catch(() => null);
  }

  function cancelRetryTimer(jobId: string): void {
    timerCancellersByJobId.get(jobId)?.();
    timerCancellersByJobId.delete(jobId);
  }

  function restartSchedule({ document: { id }, state, lastError }: UploadJob): void {
    const isAwaitingRetryAfter = lastError === 'rate_limited' && state === 'queued';
    if (isPermanentError(lastError) || isAwaitingRetryAfter) return;
    cancelRetryTimer(id);
    updateStatus(id, { state: state === 'failed' ? 'queued' : state, attemptCount: 0 });
  }

  async function resumeJobs(): Promise<void> {
    store.getState().jobs.forEach(restartSchedule);
    // Every resume reads the storage, so a read that fails hides no job for long.
    addJobs(await storage.loadJobs().catch(() => []));
    startReadyJobs();
  }

  return {
    store,
    resumeJobs,

    startQueue: () => {
      isRunning = true;
      return resumeJobs();
    },

    stopQueue: () => {
      isRunning = false;
      attemptsByJobId.forEach((attempt) => attempt.abort());
      [...timerCancellersByJobId.keys()].forEach(cancelRetryTimer);
    },

    enqueueUploadJob: async (input) => {
      if (!isRunning) throw new Error(`cannot enqueue ${input.document.id}: the queue is stopped`);
      lastSequence = Math.max(lastSequence, store.getState().jobs.at(-1)?.sequence ?? 0) + 1;
      addJobs([await storage.addJob(input, lastSequence)]);
      startReadyJobs();
    },

    retryJob: (jobId) => {
      // Without its record, a job has no firm to be sent to.
      if (attemptsByJobId.has(jobId) || findJob(jobId)?.lastError === 'record_unreadable') return;
      cancelRetryTimer(jobId);
      saveStatus(jobId, { state: 'queued', attemptCount: 0, lastError: null });
      startReadyJobs();
    },

    discardJob: async (jobId) => {
      const job = findJob(jobId);
      if (!job) return;
      await storage.removeJob(job);
      attemptsByJobId.get(jobId)?.abort();
      cancelRetryTimer(jobId);
      removeJob(jobId);
    },

    subscribeToUploads: (listener) => {
      uploadListeners.add(listener);
      return () => uploadListeners.delete(listener);
    },
  };
}
