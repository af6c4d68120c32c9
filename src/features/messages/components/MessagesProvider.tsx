import type { PropsWithChildren, ReactNode } from 'react';

export function MessagesProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
