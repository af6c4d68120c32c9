import type { ReactNode } from 'react';

import { NotLoadedState } from './NotLoadedState';
import { RetryBanner, type RetryBannerProps } from './RetryBanner';

/** Fills a screen whose first load failed. */
export function LoadFailure(props: RetryBannerProps): ReactNode {
  return (
    <>
      <RetryBanner {...props} />
      <NotLoadedState />
    </>
  );
}
