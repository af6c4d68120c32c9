import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { sizes, spacing } from '@/src/theme/tokens';

interface DetailRowProps {
  label: string;
  value: string;
  onPress?: () => void;
}

/** A value that does not fit beside its label moves under it. */
export function DetailRow({ label, value, onPress }: DetailRowProps): ReactNode {
  const text = (
    <View style={styles.text}>
      <Text color="textMuted">{label}</Text>
      <Text isBold selectable={!onPress} style={styles.value}>
        {value}
      </Text>
    </View>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {text}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {text}
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    rowGap: 2,
  },
  value: { maxWidth: '100%' },
});
