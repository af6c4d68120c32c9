import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { Schemas } from '@/src/api/types';

interface ErrorStatus {
  status: number;
  code?: Schemas['ErrorCode'];
  retryAfterSeconds?: number;
}

export type NetworkFault =
  'none' | 'lost_request' | 'lost_response' | 'captive_portal' | 'pause' | ErrorStatus;

interface PausedRequest {
  emitProgress: (sentBytes: number, totalBytes: number) => void;
  resume: () => void;
}

/** An axios adapter that injects faults in front of a server's adapter. */
export class FakeNetwork {
  isOnline = true;
  /** Each request takes the next fault. */
  faults: NetworkFault[] = [];
  readonly pausedRequests: PausedRequest[] = [];

  constructor(private readonly serverAdapter: AxiosAdapter) {}

  readonly adapter: AxiosAdapter = async (config) => {
    const fault = this.isOnline ? (this.faults.shift() ?? 'none') : 'lost_request';
    if (typeof fault === 'object') throw createStatusError(fault, config);
    if (fault === 'lost_request') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (fault === 'captive_portal') {
      return { status: 200, statusText: '', headers: {}, config, data: '<h1>Hotel Wi-Fi</h1>' };
    }
    if (fault === 'pause') await this.pauseRequest(config);

    const response = await this.serverAdapter(config);
    if (fault === 'lost_response') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return response;
  };

  private pauseRequest({ signal, onUploadProgress }: InternalAxiosRequestConfig) {
    return new Promise<void>((resume, reject) => {
      signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      const emitProgress = (loaded: number, total: number) =>
        onUploadProgress?.({
          loaded,
          total,
          progress: loaded / total,
          bytes: 0,
          lengthComputable: true,
        });
      this.pausedRequests.push({ emitProgress, resume });
    });
  }
}

function createStatusError(
  { status, code, retryAfterSeconds }: ErrorStatus,
  config: InternalAxiosRequestConfig,
) {
  const headers = { 'retry-after': retryAfterSeconds };
  const response = { status, statusText: '', headers, config, data: { code } };
  return new AxiosError(`HTTP ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}
