import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/ThemeProvider';
import { radii, spacing } from '@/src/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={14} color={tone} isScaledWithText />
      <Text variant="caption" color={tone} isBold style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
