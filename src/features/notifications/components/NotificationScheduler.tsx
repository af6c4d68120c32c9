import type { ReactNode } from 'react';

export function NotificationScheduler(): ReactNode {
  return null;
}
