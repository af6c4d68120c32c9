import type { ReactNode } from 'react';

import { useOpenCapture } from '@/src/features/capture/hooks/useOpenCapture';
import { HomeNotices } from '@/src/features/home/components/HomeNotices';
import { RequestsScreen } from '@/src/features/requests/components/RequestsScreen';

export default function RequestsRoute(): ReactNode {
  const openCapture = useOpenCapture();

  return <RequestsScreen notices={<HomeNotices />} onCapture={() => openCapture()} />;
}
