import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useSession } from '@/src/features/auth/hooks/useSession';
import { useWorkspaceEvents } from '@/src/features/workspaces/hooks/useWorkspaceEvents';
import {
  CurrentWorkspaceContext,
  WorkspaceStoresContext,
} from '@/src/features/workspaces/hooks/useWorkspaces';
import type { Workspace } from '@/src/features/workspaces/lib/workspace';
import { createWorkspaceStores } from '@/src/features/workspaces/stores/workspace-stores';
import { showToast } from '@/src/shared/feedback/toast';

export function WorkspacesProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { api, userData } = useSession();
  const [stores] = useState(() => createWorkspaceStores(api, userData.storage));
  const [isRestored, setIsRestored] = useState(false);
  const workspaces = useStore(stores.workspaceList, (state) => state.items);
  const { selectedFirmId } = useStore(stores.selection);
  const currentWorkspace = workspaces.find(({ id }) => id === selectedFirmId) ?? workspaces[0];

  const handleWorkspaceRemoved = useEffectEvent((workspace: Workspace) => {
    showToast('info', t('workspaces.removed', { firmName: workspace.name }));
    // Without another workspace, the route guard closes the firm's screens.
    const isSwitchingFirm = workspace.id === currentWorkspace?.id && workspaces.length > 1;
    if (isSwitchingFirm && router.canDismiss()) router.dismissAll();
  });

  useEffect(() => {
    void stores.restoreWorkspaces().then(() => {
      setIsRestored(true);
      return stores.refreshLists();
    });
  }, [stores]);

  useEffect(() => {
    return stores.workspaceList.subscribe(({ items }, { items: previousItems }) => {
      previousItems
        .filter((workspace) => !items.some(({ id }) => id === workspace.id))
        .forEach((workspace) => handleWorkspaceRemoved(workspace));
    });
  }, [stores]);

  useWorkspaceEvents(stores);

  if (!isRestored) return null;
  return (
    <WorkspaceStoresContext value={stores}>
      <CurrentWorkspaceContext value={currentWorkspace ?? null}>{children}</CurrentWorkspaceContext>
    </WorkspaceStoresContext>
  );
}
