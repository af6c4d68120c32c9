import type { ReactNode } from 'react';

import { useOpenCapture } from '@/src/features/capture/hooks/useOpenCapture';
import { DocumentsScreen } from '@/src/features/documents/components/DocumentsScreen';

export default function DocumentsRoute(): ReactNode {
  const openCapture = useOpenCapture();

  return <DocumentsScreen onCapture={() => openCapture()} />;
}
