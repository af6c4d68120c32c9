import type { ReactNode } from 'react';

export function RequestDetailScreen(_props: {
  onAddDocument: (request: { id: string; title: string }) => void;
}): ReactNode {
  return null;
}
