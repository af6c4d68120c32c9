import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/src/theme/ThemeProvider';
import { radii, spacing } from '@/src/theme/tokens';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;

/** Pulses its children, which draw the shape of the content with SkeletonBlock. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 14 }: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={{ width, height, borderRadius: radii.tile, backgroundColor: colors.border }} />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
