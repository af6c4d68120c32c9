import type { ReactNode } from 'react';

import { useIsOffline } from '@/src/shared/hooks/useIsOffline';

import { OfflineBanner } from './OfflineBanner';
import { RetryBanner } from './RetryBanner';

interface ConnectionBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** Shows at most one banner, because being offline already explains a failed call. */
export function ConnectionBanner({ error, onRetry }: ConnectionBannerProps): ReactNode {
  const isOffline = useIsOffline();

  if (isOffline) return <OfflineBanner />;
  return error ? <RetryBanner error={error} onRetry={onRetry} /> : null;
}
