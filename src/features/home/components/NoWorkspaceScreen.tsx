import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignOutButton } from '@/src/features/settings/components/SignOutButton';
import { InvitationCard } from '@/src/features/workspaces/components/InvitationCard';
import { SettingsButton } from '@/src/features/workspaces/components/SettingsButton';
import { SignedInEmail } from '@/src/features/workspaces/components/SignedInEmail';
import { useInvitations, useWorkspaceStores } from '@/src/features/workspaces/hooks/useWorkspaces';
import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { ErrorText } from '@/src/shared/forms/ErrorText';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { Screen } from '@/src/shared/layout/Screen';
import { ScreenHeader } from '@/src/shared/layout/ScreenHeader';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme/tokens';

import { UnsentWorkNotices } from './UnsentWorkNotices';

export function NoWorkspaceScreen({ refreshError }: { refreshError: unknown }): ReactNode {
  const { t } = useTranslation();
  const { unavailable } = useInvitations();
  const refresh = useAsyncAction(useWorkspaceStores().refreshLists);

  return (
    <Screen header={<ScreenHeader leadingButton="none" action={<SettingsButton />} />}>
      <UnsentWorkNotices />
      <EmptyState
        icon="email-outline"
        title={t(unavailable.length > 0 ? 'home.noOpenInvitationTitle' : 'home.noWorkspaceTitle')}
        detail={<SignedInEmail />}
        message={t('home.noWorkspaceMessage')}
      />
      {unavailable.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <ErrorText message={refreshError ? getErrorMessage(refreshError, t) : null} />
      <View style={styles.actions}>
        <Button
          label={t('home.refresh')}
          icon="refresh"
          isLoading={refresh.isPending}
          onPress={refresh.run}
        />
        <SignOutButton />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
});
