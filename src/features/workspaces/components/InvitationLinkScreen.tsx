import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/src/api/api-context';
import { hasErrorCode } from '@/src/api/api-error';
import { useWorkspaces, useWorkspaceStores } from '@/src/features/workspaces/hooks/useWorkspaces';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { LoadFailure } from '@/src/shared/feedback/LoadFailure';
import { useAsyncValue } from '@/src/shared/hooks/useAsyncValue';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { navigateBack } from '@/src/shared/lib/navigation';
import { Button } from '@/src/shared/ui/Button';

import { InvitationList } from './InvitationList';
import { InvitationSkeleton } from './InvitationSkeleton';
import { SettingsButton } from './SettingsButton';
import { SignedInEmail } from './SignedInEmail';

interface InvitationLinkProps {
  /** Offered when the invitation is for another account. */
  signOutButton: ReactNode;
}

export function InvitationLinkScreen(props: InvitationLinkProps): ReactNode {
  return (
    <Screen header={<ScreenHeader leadingButton="close" action={<SettingsButton />} />}>
      <LinkedInvitation {...props} />
    </Screen>
  );
}

function LinkedInvitation({ signOutButton }: InvitationLinkProps): ReactNode {
  const { invitationId } = useLocalSearchParams<{ invitationId: string }>();
  const { t } = useTranslation();
  const api = useApi();
  const workspaces = useWorkspaces();
  const { selectWorkspace } = useWorkspaceStores();
  const fetchInvitation = useCallback(
    () => api.get('/invitations/{invitationId}', { path: { invitationId } }),
    [api, invitationId],
  );
  const { value: invitation, error, reload } = useAsyncValue(fetchInvitation);

  if (hasErrorCode(error, 'not_found', 'validation_failed')) {
    return (
      <>
        <EmptyState
          icon="account-question-outline"
          title={t('workspaces.wrongAccountTitle')}
          detail={<SignedInEmail />}
          message={t('workspaces.wrongAccountMessage')}
        />
        <Button label={t('common.continue')} onPress={navigateBack} />
        {signOutButton}
      </>
    );
  }
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!invitation) return <InvitationSkeleton />;

  const workspace = workspaces.find(({ id }) => id === invitation.firm.id);
  if (!workspace) {
    return (
      <>
        <InvitationList invitations={[invitation]} onDeclined={navigateBack} />
        {invitation.status !== 'pending' && (
          <Button label={t('common.continue')} onPress={navigateBack} />
        )}
      </>
    );
  }
  return (
    <>
      <EmptyState
        icon="check"
        title={t('workspaces.joinedTitle', { firmName: workspace.name })}
        message={t('workspaces.joinedMessage')}
      />
      <Button
        label={t('common.continue')}
        onPress={() => {
          selectWorkspace(workspace.id);
          router.dismissTo('/requests');
        }}
      />
    </>
  );
}
