import { ApiError } from '@/src/api/api-error';

import { FileMissingError } from './upload-document';
import type { JobStatus, UploadErrorCode } from './upload-job';

const MAX_ATTEMPT_COUNT = 10;
const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const REPEATED_RETRY_DELAY_MS = 600_000;
const RETRYABLE_ERROR_CODES: UploadErrorCode[] = [
  'no_connection',
  'server_unavailable',
  'rate_limited',
  'file_unreadable',
];

const ERROR_CODES_BY_STATUS: Record<number, UploadErrorCode> = {
  // The session ends and stops the queue. The job resumes at the same user's next sign-in.
  401: 'no_connection',
  408: 'server_unavailable',
  413: 'file_too_large',
  415: 'unsupported_file_type',
  429: 'rate_limited',
};

interface FailureOutcome {
  status: JobStatus;
  /** Null when the job has failed. */
  retryDelayMs: number | null;
}

/** Whether the job needs the client's attention, because another attempt would end the same way. */
export function isPermanentError(errorCode: UploadErrorCode | null): boolean {
  return errorCode !== null && !RETRYABLE_ERROR_CODES.includes(errorCode);
}

/** `attemptCount` includes the attempt that threw `error`. */
export function getFailureOutcome(error: unknown, attemptCount: number): FailureOutcome {
  const lastError = classifyError(error);
  const hasFailed = isPermanentError(lastError) || attemptCount >= MAX_ATTEMPT_COUNT;

  return {
    status: { state: hasFailed ? 'failed' : 'queued', attemptCount, lastError },
    retryDelayMs: hasFailed ? null : getRetryDelayMs(error, attemptCount),
  };
}

function classifyError(error: unknown): UploadErrorCode {
  if (error instanceof FileMissingError) return 'file_missing';
  if (!(error instanceof ApiError)) return 'file_unreadable';
  if (error.code === 'network_error') return 'no_connection';
  if (error.code === 'membership_required') return 'membership_removed';

  const { status } = error;
  const isClientError = status !== undefined && status >= 400 && status < 500;
  return isClientError ? (ERROR_CODES_BY_STATUS[status] ?? 'rejected') : 'server_unavailable';
}

function getRetryDelayMs(error: unknown, attemptCount: number): number {
  if (error instanceof ApiError && error.status === 429 && error.retryAfterSeconds) {
    return error.retryAfterSeconds * 1000;
  }
  return INITIAL_RETRY_DELAYS_MS[attemptCount - 1] ?? REPEATED_RETRY_DELAY_MS;
}
