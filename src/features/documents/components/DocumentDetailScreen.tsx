import type { ReactNode } from 'react';

export function DocumentDetailScreen(): ReactNode {
  return null;
}
