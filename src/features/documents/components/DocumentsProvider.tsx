import type { PropsWithChildren, ReactNode } from 'react';

export function DocumentsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
