import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DISABLED_OPACITY, durationsMs, PRESSED_SCALE } from '@/src/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.8;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed feedback and a disabled look. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactNode {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durationsMs.short }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durationsMs.short }))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
