import type { PropsWithChildren, ReactNode } from 'react';

export function CaptureProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
