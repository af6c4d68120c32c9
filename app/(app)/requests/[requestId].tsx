import type { ReactNode } from 'react';

import { useOpenCapture } from '@/src/features/capture/hooks/useOpenCapture';
import { RequestDetailScreen } from '@/src/features/requests/components/RequestDetailScreen';

export default function RequestDetailRoute(): ReactNode {
  const openCapture = useOpenCapture();

  return <RequestDetailScreen onAddDocument={openCapture} />;
}
