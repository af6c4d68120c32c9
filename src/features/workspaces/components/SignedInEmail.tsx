import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '@/src/features/auth/hooks/useSession';
import { Card } from '@/src/shared/ui/Card';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

export function SignedInEmail(): ReactNode {
  const { email } = useSession();

  return (
    <Card style={styles.card}>
      <Text variant="label" align="center" isBold selectable>
        {email}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', alignSelf: 'center', paddingVertical: spacing.sm },
});
