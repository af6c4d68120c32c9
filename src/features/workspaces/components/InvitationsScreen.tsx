import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  useInvitations,
  useWorkspaces,
  useWorkspaceStores,
} from '@/src/features/workspaces/hooks/useWorkspaces';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { PullToRefresh } from '@/src/shared/feedback/PullToRefresh';
import { RetryBanner } from '@/src/shared/feedback/RetryBanner';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { Button } from '@/src/shared/ui/Button';

import { InvitationList } from './InvitationList';
import { SettingsButton } from './SettingsButton';

export function InvitationsScreen({ notice }: { notice?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { invitationList, refreshLists } = useWorkspaceStores();
  const refreshError = useStore(invitationList, (state) => state.refreshError);
  const { pending, unavailable } = useInvitations();
  const hasWorkspace = useWorkspaces().length > 0;
  const invitations = [...pending, ...unavailable];

  return (
    <Screen
      header={<ScreenHeader leadingButton="none" action={<SettingsButton />} />}
      refreshControl={<PullToRefresh onRefresh={refreshLists} />}
    >
      {notice}
      {refreshError ? (
        <RetryBanner error={refreshError} onRetry={() => void refreshLists()} />
      ) : null}
      {invitations.length > 0 ? (
        <InvitationList invitations={invitations} />
      ) : (
        <EmptyState
          icon="email-check-outline"
          title={t('workspaces.noInvitationsTitle')}
          message={t('workspaces.noInvitationsMessage')}
        />
      )}
      {(hasWorkspace || pending.length === 0) && (
        <Button
          label={t(pending.length > 0 ? 'workspaces.notNow' : 'common.continue')}
          variant={pending.length > 0 ? 'text' : 'primary'}
          onPress={() => router.dismissTo(hasWorkspace ? '/requests' : '/')}
        />
      )}
    </Screen>
  );
}
