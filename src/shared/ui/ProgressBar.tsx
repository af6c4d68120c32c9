import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/ThemeProvider';
import { durationsMs, radii } from '@/src/theme/tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
  trackColor = 'primaryTint',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: durationsMs.long }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
