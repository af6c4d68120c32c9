import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/src/features/auth/hooks/useSession';

import { useOptionalCurrentWorkspace, useWorkspaceStores } from './useWorkspaces';

export interface WorkspaceDestination {
  firmId: string;
  tab: '/requests' | '/documents' | '/messages';
  /** Opens on top of the tab. */
  screen?: Href;
}

/** Returns a function that switches firm and then navigates. It ignores a firm that was removed. */
export function useOpenInWorkspace(): (destination: WorkspaceDestination) => void {
  const { workspaceList, selectWorkspace } = useWorkspaceStores();
  const currentFirmId = useOptionalCurrentWorkspace()?.id;
  const { isRestored } = useSession();
  // At launch, the start screen's redirect would replace any screen that opened before it.
  const isStarting = usePathname() === '/' && isRestored;
  const [destination, setDestination] = useState<WorkspaceDestination | null>(null);
  const openedDestination = useRef(destination);

  useEffect(() => {
    if (!destination || destination === openedDestination.current) return;
    if (isStarting || destination.firmId !== currentFirmId) return;
    openedDestination.current = destination;
    if (router.canDismiss()) router.dismissTo(destination.tab);
    else router.navigate(destination.tab);
    if (destination.screen) router.push(destination.screen);
  }, [destination, isStarting, currentFirmId]);

  return (newDestination) => {
    if (!workspaceList.getState().items.some(({ id }) => id === newDestination.firmId)) return;
    selectWorkspace(newDestination.firmId);
    setDestination(newDestination);
  };
}
