import type { PropsWithChildren, ReactNode } from 'react';

export function ProfileProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
