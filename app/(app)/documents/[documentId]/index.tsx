import type { ReactNode } from 'react';

import { DocumentDetailScreen } from '@/src/features/documents/components/DocumentDetailScreen';
import { useRequests } from '@/src/features/requests/hooks/useRequests';
import { useCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';

export default function DocumentDetailRoute(): ReactNode {
  const { items: requests } = useRequests(useCurrentWorkspace().id);

  return <DocumentDetailScreen requests={requests} />;
}
