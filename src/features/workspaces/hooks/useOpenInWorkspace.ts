import { router, usePathname, useSegments, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useSession } from '@/src/features/auth/hooks/useSession';

import { useOptionalCurrentWorkspace, useWorkspaceStores } from './useWorkspaces';

interface WorkspaceDestination {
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
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const [destination, setDestination] = useState<WorkspaceDestination | null>(null);
  const handledDestination = useRef(destination);

  useEffect(() => {
    if (!destination || destination === handledDestination.current) return;
    if (!workspaceList.getState().items.some(({ id }) => id === destination.firmId)) {
      handledDestination.current = destination;
      return;
    }
    if (isStarting) return;
    // Each step waits for the one before, because a screen with unsaved work can refuse to close.
    if (!isOnTab) {
      router.dismissTo('/requests');
    } else if (destination.firmId !== currentFirmId) {
      selectWorkspace(destination.firmId);
    } else {
      handledDestination.current = destination;
      router.navigate(destination.tab);
      if (destination.screen) router.push(destination.screen);
    }
  }, [destination, isStarting, isOnTab, currentFirmId, selectWorkspace, workspaceList]);

  return setDestination;
}
