import type { TFunction } from 'i18next';

import { ApiError } from '@/src/api/api-error';

const SECONDS_PER_MINUTE = 60;

/** Turns any failure into text for the user. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof ApiError)) return t('errors.unknown');

  switch (error.code) {
    case 'network_error':
    case 'timeout':
    case 'invalid_code':
    case 'membership_required':
    case 'not_found':
    case 'invitation_unavailable':
    case 'validation_failed':
      return t(`errors.${error.code}`);
    case 'rate_limited':
      return getRateLimitMessage(error.retryAfterSeconds ?? SECONDS_PER_MINUTE, t);
    default:
      return t('errors.server');
  }
}

function getRateLimitMessage(waitSeconds: number, t: TFunction): string {
  return waitSeconds < SECONDS_PER_MINUTE
    ? t('errors.waitSeconds', { count: waitSeconds })
    : t('errors.waitMinutes', { count: Math.ceil(waitSeconds / SECONDS_PER_MINUTE) });
}
