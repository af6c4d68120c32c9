import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

/** Shows an inline error and announces it to screen readers. Renders nothing without one. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="danger" isScaledWithText />
      <Text variant="label" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});
