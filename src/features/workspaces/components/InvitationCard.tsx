import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '@/src/api/api-error';
import { useWorkspaceStores } from '@/src/features/workspaces/hooks/useWorkspaces';
import type { Invitation } from '@/src/features/workspaces/stores/workspace-stores';
import { showToast } from '@/src/shared/feedback/toast';
import { ErrorText } from '@/src/shared/forms/ErrorText';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { useIsLargeText } from '@/src/shared/hooks/useIsLargeText';
import { Columns } from '@/src/shared/layout/Columns';
import { getErrorMessage } from '@/src/shared/lib/error-message';
import { playHaptic } from '@/src/shared/lib/haptics';
import { Avatar } from '@/src/shared/ui/Avatar';
import { Badge } from '@/src/shared/ui/Badge';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { radii, spacing } from '@/src/theme/tokens';

interface InvitationCardProps {
  invitation: Invitation;
  onDeclined?: () => void;
}

export function InvitationCard({ invitation, onDeclined }: InvitationCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormatter();
  const { acceptInvitation, declineInvitation } = useWorkspaceStores();
  const isLargeText = useIsLargeText();
  const { firm } = invitation;

  const accept = useAsyncAction(async () => {
    await acceptInvitation(invitation.id);
    playHaptic('success');
    router.dismissTo('/requests');
  });
  const decline = useAsyncAction(async () => {
    await declineInvitation(invitation.id);
    showToast('success', t('workspaces.declined'));
    onDeclined?.();
  });

  const error = accept.error ?? decline.error;
  const isAvailable =
    invitation.status === 'pending' && !hasErrorCode(error, 'invitation_unavailable');

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && (
          <Avatar name={firm.name} imageUrl={firm.logoUrl} size={52} isMuted={!isAvailable} />
        )}
        <View style={styles.text}>
          <Text variant="heading" color={isAvailable ? 'text' : 'textMuted'}>
            {firm.name}
          </Text>
          <Text variant="caption" color="textMuted">
            {isAvailable
              ? t('workspaces.invitationDetails', {
                  email: invitation.email,
                  date: formatShortDate(invitation.sentAt),
                })
              : t('workspaces.unavailableHint')}
          </Text>
          {!isAvailable && (
            <Badge tone="warning" icon="clock-outline" label={t('workspaces.unavailable')} />
          )}
        </View>
      </View>
      {isAvailable && (
        <>
          <ErrorText message={error ? getErrorMessage(error, t) : null} />
          <Columns>
            <Button
              label={t('workspaces.decline')}
              variant="secondary"
              isLoading={decline.isPending}
              isDisabled={accept.isPending}
              onPress={decline.run}
            />
            <Button
              label={t('workspaces.accept')}
              isLoading={accept.isPending}
              isDisabled={decline.isPending}
              onPress={accept.run}
            />
          </Columns>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter, borderRadius: radii.sheet },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
