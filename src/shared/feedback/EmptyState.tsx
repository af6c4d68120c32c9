import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/src/shared/hooks/useIsLargeText';
import type { IconName } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme/tokens';

import { ReceiptIllustration } from './ReceiptIllustration';

/** On a shorter screen, the illustration would push the next action out of view. */
const MIN_HEIGHT_WITH_ILLUSTRATION = 640;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** Shown between the title and the message. */
  detail?: ReactNode;
  message: string;
}

/** Centres itself in the available height. The children are the next action. */
export function EmptyState({ icon, title, detail, message, children }: EmptyStateProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const hasIllustration = !isLargeText && height >= MIN_HEIGHT_WITH_ILLUSTRATION;

  return (
    <View style={styles.container}>
      {hasIllustration && <ReceiptIllustration icon={icon} />}
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center" style={hasIllustration && styles.title}>
          {title}
        </Text>
        {detail}
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  text: { width: '100%', maxWidth: 300, gap: spacing.sm },
  title: { paddingHorizontal: spacing.xl },
});
