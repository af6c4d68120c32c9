import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invitation } from '@/src/features/workspaces/stores/workspace-stores';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { InvitationCard } from './InvitationCard';

interface InvitationListProps {
  invitations: Invitation[];
  onDeclined?: () => void;
}

export function InvitationList({ invitations, onDeclined }: InvitationListProps): ReactNode {
  const { t } = useTranslation();
  const isAnyPending = invitations.some(({ status }) => status === 'pending');

  return (
    <View style={styles.list}>
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          {t(isAnyPending ? 'workspaces.invitedTitle' : 'workspaces.unavailableTitle')}
        </Text>
        {isAnyPending && <Text color="textMuted">{t('workspaces.invitedMessage')}</Text>}
      </View>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} onDeclined={onDeclined} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md },
  introduction: { gap: spacing.sm, paddingBottom: spacing.md },
});
