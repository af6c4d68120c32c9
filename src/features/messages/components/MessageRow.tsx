import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThreadRow } from '@/src/features/messages/lib/thread-rows';
import { useDateFormatter } from '@/src/shared/hooks/useDateFormatter';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { BUBBLE_INSET } from './MessageBubble';
import { SentMessageView } from './SentMessageView';
import { UnsentMessageView } from './UnsentMessageView';

export function MessageRow({ message, separatorTime, isLastInGroup }: ThreadRow): ReactNode {
  return (
    <View style={styles.row}>
      {separatorTime !== null && <DaySeparator time={separatorTime} />}
      {'sequence' in message ? (
        <View style={styles[message.senderRole]}>
          <SentMessageView message={message} isCaptionVisible={isLastInGroup} />
        </View>
      ) : (
        <UnsentMessageView message={message} />
      )}
    </View>
  );
}

function DaySeparator({ time }: { time: string }): ReactNode {
  const { formatRelativeDate } = useDateFormatter();

  return (
    <Text role="heading" variant="label" color="textMuted" align="center" style={styles.separator}>
      {formatRelativeDate(time)}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  client: { paddingLeft: BUBBLE_INSET },
  accountant: { paddingRight: BUBBLE_INSET },
  separator: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
