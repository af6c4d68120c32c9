import type { AxiosError } from 'axios';

import type { Schemas } from './types';

/** The server's error codes, and three for a call that got no error body from the server. */
type ApiErrorCode = Schemas['ErrorCode'] | 'network_error' | 'timeout' | 'unexpected_response';

interface ApiErrorDetails {
  status?: number;
  retryAfterSeconds?: number;
  fieldErrors?: Schemas['FieldError'][] | null;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  readonly retryAfterSeconds: number | undefined;
  readonly fieldErrors: Schemas['FieldError'][];

  constructor(
    code: ApiErrorCode,
    { status, retryAfterSeconds, fieldErrors }: ApiErrorDetails = {},
  ) {
    super(`API call failed with code ${code} and status ${status ?? 'none'}`);
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
    this.fieldErrors = fieldErrors ?? [];
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function toApiError(error: AxiosError<Partial<Schemas['ErrorResponse']> | null>): ApiError {
  const { response } = error;
  if (!response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error');

  // A proxy in front of the server answers with its own body.
  return new ApiError(response.data?.code ?? 'unexpected_response', {
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
    fieldErrors: response.data?.fieldErrors,
  });
}
