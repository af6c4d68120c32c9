import type { ReactNode } from 'react';

export function DocumentsScreen(_props: { onCapture: () => void }): ReactNode {
  return null;
}
