import { useEffect, useEffectEvent, useRef } from 'react';

import { useSocketEvent } from '@/src/api/socket-context';

import { useAppStateChange } from './useAppStateChange';
import { useIsOffline } from './useIsOffline';

/**
 * Calls `listener` whenever the app may have missed changes or can reach the server again: on
 * foregrounding, when the network returns and when the socket connects.
 */
export function useOnResume(listener: () => void): void {
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);
  const handleNetworkReturn = useEffectEvent(listener);

  useEffect(() => {
    if (wasOffline.current && !isOffline) handleNetworkReturn();
    wasOffline.current = isOffline;
  }, [isOffline]);

  useAppStateChange((appState) => {
    if (appState === 'active') listener();
  });

  useSocketEvent('connect', listener);
}
