import type { ReactNode } from 'react';

export function SignOutSheet(_props: { isOpen: boolean; onClose: () => void }): ReactNode {
  return null;
}
