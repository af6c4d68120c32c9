import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/src/shared/feedback/Skeleton';

export function InvitationSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="60%" height={36} />
      <SkeletonBlock width="85%" height={20} />
      <SkeletonBlock height={160} />
    </Skeleton>
  );
}
