import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useInvitations,
  useWorkspaces,
  useWorkspaceStores,
} from '@/src/features/workspaces/hooks/useWorkspaces';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { PullToRefresh } from '@/src/shared/feedback/PullToRefresh';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { Button } from '@/src/shared/ui/Button';

import { InvitationList } from './InvitationList';
import { SettingsButton } from './SettingsButton';

export function InvitationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { refreshLists } = useWorkspaceStores();
  const { pending, unavailable } = useInvitations();
  const hasWorkspace = useWorkspaces().length > 0;
  const invitations = [...pending, ...unavailable];

  return (
    <Screen
      header={<ScreenHeader leadingButton="none" action={<SettingsButton />} />}
      refreshControl={<PullToRefresh onRefresh={refreshLists} />}
    >
      {invitations.length > 0 ? (
        <InvitationList invitations={invitations} />
      ) : (
        <EmptyState
          icon="email-check-outline"
          title={t('workspaces.noInvitationsTitle')}
          message={t('workspaces.noInvitationsMessage')}
        />
      )}
      {hasWorkspace && (
        <Button
          label={t(pending.length > 0 ? 'workspaces.notNow' : 'common.continue')}
          variant={pending.length > 0 ? 'text' : 'primary'}
          onPress={() => router.dismissTo('/requests')}
        />
      )}
    </Screen>
  );
}
