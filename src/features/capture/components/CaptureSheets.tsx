import type { ReactNode } from 'react';

export function CaptureSheets(): ReactNode {
  return null;
}
