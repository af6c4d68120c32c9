import { useBottomTabBarHeight } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useKeyboardHandler, type NativeEvent } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

/**
 * Takes up the part of a tab that the keyboard covers. On iOS and on edge-to-edge Android the
 * window keeps its size, and the keyboard rises from the screen's edge over the tab bar.
 */
export function KeyboardSpacer(): ReactNode {
  const tabBarHeight = useBottomTabBarHeight();
  const keyboardHeight = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(keyboardHeight.get() - tabBarHeight, 0),
  }));

  const handleKeyboardEvent = (event: NativeEvent): void => {
    'worklet';
    keyboardHeight.set(event.height);
  };

  useKeyboardHandler(
    { onMove: handleKeyboardEvent, onInteractive: handleKeyboardEvent, onEnd: handleKeyboardEvent },
    [],
  );

  return <Animated.View style={heightStyle} />;
}
