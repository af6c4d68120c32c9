import { use } from 'react';
import { useStore } from 'zustand';

import type { Workspace } from '@/src/features/workspaces/lib/workspace';
import type {
  Invitation,
  WorkspaceStores,
} from '@/src/features/workspaces/stores/workspace-stores';
import { createRequiredContext } from '@/src/shared/lib/required-context';

export const [WorkspaceStoresContext, useWorkspaceStores] =
  createRequiredContext<WorkspaceStores>('WorkspaceStoresContext');

/** For routes that exist only while the user has a workspace. */
export const [CurrentWorkspaceContext, useCurrentWorkspace] =
  createRequiredContext<Workspace>('CurrentWorkspaceContext');

export function useOptionalCurrentWorkspace(): Workspace | null {
  return use(CurrentWorkspaceContext);
}

export function useWorkspaces(): Workspace[] {
  return useStore(useWorkspaceStores().workspaceList, (state) => state.items);
}

export function useInvitations(): { pending: Invitation[]; unavailable: Invitation[] } {
  const invitations = useStore(useWorkspaceStores().invitationList, (state) => state.items);

  return {
    pending: invitations.filter(({ status }) => status === 'pending'),
    unavailable: invitations.filter(({ status }) => status !== 'pending'),
  };
}
