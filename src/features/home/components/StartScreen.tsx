import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useSession } from '@/src/features/auth/hooks/useSession';
import { InvitationSkeleton } from '@/src/features/workspaces/components/InvitationSkeleton';
import { InvitationsScreen } from '@/src/features/workspaces/components/InvitationsScreen';
import { SettingsButton } from '@/src/features/workspaces/components/SettingsButton';
import { useInvitations, useWorkspaceStores } from '@/src/features/workspaces/hooks/useWorkspaces';
import { LoadFailure } from '@/src/shared/feedback/LoadFailure';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';

import { NoWorkspaceScreen } from './NoWorkspaceScreen';
import { UnsentWorkNotices } from './UnsentWorkNotices';

/** Selects the first screen of a signed-in user. */
export function StartScreen(): ReactNode {
  const { isRestored } = useSession();
  const { workspaceList, invitationList, refreshLists } = useWorkspaceStores();
  const workspaces = useStore(workspaceList);
  const invitations = useStore(invitationList);
  const hasPendingInvitation = useInvitations().pending.length > 0;
  const hasWorkspace = workspaces.items.length > 0;
  const isLoaded = workspaces.isLoaded && invitations.isLoaded;
  const error = workspaces.refreshError ?? invitations.refreshError;

  // A launch never waits for the network, so that Capture is available at once.
  if (hasWorkspace && isRestored) return <Redirect href="/requests" />;
  if (hasPendingInvitation) return <InvitationsScreen notice={<UnsentWorkNotices />} />;
  if (hasWorkspace && (isLoaded || error)) return <Redirect href="/requests" />;
  if (isLoaded) return <NoWorkspaceScreen refreshError={error} />;
  return (
    <Screen header={<ScreenHeader leadingButton="none" action={<SettingsButton />} />}>
      <UnsentWorkNotices />
      {error ? (
        <LoadFailure error={error} onRetry={() => void refreshLists()} />
      ) : (
        <InvitationSkeleton />
      )}
    </Screen>
  );
}
