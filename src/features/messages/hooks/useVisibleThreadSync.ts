import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsAppActive } from '@/src/shared/hooks/useIsAppActive';
import { useIsAppLocked } from '@/src/shared/hooks/useIsAppLocked';

import { useMessageStores } from './useMessageStores';

/** An event can be lost without a disconnect, so an open thread also polls. */
const POLL_INTERVAL_MS = 30_000;

/** Marks messages as read and polls for missed ones, while the thread is on screen. */
export function useVisibleThreadSync(): void {
  const { thread } = useMessageStores();
  const syncedSequence = useStore(thread, (state) => state.syncedSequence);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isAppLocked = useIsAppLocked();
  const isVisible = isFocused && isAppActive && !isAppLocked;

  useEffect(() => {
    if (isVisible) thread.getState().markMessagesRead();
  }, [thread, isVisible, syncedSequence]);

  useEffect(() => {
    if (!isVisible) return;
    const { syncMessages } = thread.getState();
    void syncMessages();
    const pollTimer = setInterval(() => void syncMessages(), POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  }, [thread, isVisible]);
}
