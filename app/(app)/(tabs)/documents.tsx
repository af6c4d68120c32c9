import type { ReactNode } from 'react';

import { useOpenCapture } from '@/src/features/capture/hooks/useOpenCapture';
import { DocumentsScreen } from '@/src/features/documents/components/DocumentsScreen';
import { UnsentWorkNotices } from '@/src/features/home/components/UnsentWorkNotices';

export default function DocumentsRoute(): ReactNode {
  const openCapture = useOpenCapture();

  return <DocumentsScreen notices={<UnsentWorkNotices />} onCapture={() => openCapture()} />;
}
