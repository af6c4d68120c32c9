import type { ReactNode } from 'react';

export function RemovedWorkspaceNotice(): ReactNode {
  return null;
}
