import type { ReactNode } from 'react';

export function RequestsScreen(_props: { notices: ReactNode; onCapture: () => void }): ReactNode {
  return null;
}
