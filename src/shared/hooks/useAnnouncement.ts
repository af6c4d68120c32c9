import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsAppLocked } from './useIsAppLocked';

/** Speaks `message` through the screen reader whenever it changes. iOS ignores aria-live. */
export function useAnnouncement(message: string | null | undefined): void {
  const isAppLocked = useIsAppLocked();

  useEffect(() => {
    if (message && !isAppLocked) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isAppLocked]);
}
