import type { AxiosProgressEvent } from 'axios';

import { ApiError } from '@/src/api/api-error';

import type { Clock } from './clock';

const BASE_TIMEOUT_MS = 30_000;
const MAX_BUFFERED_BYTES = 2_000_000;
const SLOW_LINK_BYTES_PER_MS = 8;

interface TransportOptions {
  timeout: number;
  signal: AbortSignal;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

interface StallTimeoutOptions {
  clock: Clock;
  signal: AbortSignal;
  /** Receives the sent fraction of the request body, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** Bytes reported as sent can still be in the system's buffer, which drains without events. */
function getStallTimeoutMs(sentBytes: number): number {
  return BASE_TIMEOUT_MS + Math.min(sentBytes, MAX_BUFFERED_BYTES) / SLOW_LINK_BYTES_PER_MS;
}

/** Limits the time between progress events and not the total time, so a slow request finishes. */
export async function sendWithStallTimeout<Response>(
  sendRequest: (transportOptions: TransportOptions) => Promise<Response>,
  { clock, signal, onProgress }: StallTimeoutOptions,
): Promise<Response> {
  const requestController = new AbortController();
  const abortRequest = (): void => requestController.abort();
  let cancelTimer = clock.startTimer(abortRequest, getStallTimeoutMs(0));

  function handleProgress({ loaded, progress = 0 }: AxiosProgressEvent): void {
    cancelTimer();
    cancelTimer = clock.startTimer(abortRequest, getStallTimeoutMs(loaded));
    onProgress?.(progress);
  }

  if (signal.aborted) abortRequest();
  signal.addEventListener('abort', abortRequest);
  try {
    return await sendRequest({
      timeout: 0,
      signal: requestController.signal,
      onUploadProgress: handleProgress,
    });
  } catch (error) {
    const hasStalled = requestController.signal.aborted && !signal.aborted;
    throw hasStalled ? new ApiError('timeout') : error;
  } finally {
    cancelTimer();
    signal.removeEventListener('abort', abortRequest);
  }
}
