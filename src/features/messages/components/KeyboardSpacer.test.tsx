import { render, screen } from '@testing-library/react-native';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useKeyboardHandler } from 'react-native-keyboard-controller';
import * as Reanimated from 'react-native-reanimated';

import { KeyboardSpacer } from './KeyboardSpacer';

const TAB_BAR_HEIGHT = 100;

function SpacerAboveTabBar() {
  return (
    <BottomTabBarHeightContext value={TAB_BAR_HEIGHT}>
      <KeyboardSpacer />
    </BottomTabBarHeightContext>
  );
}

beforeEach(() => {
  // Reanimated's mock creates a new shared value on every render.
  let height = 0;
  const sharedValue = { get: () => height, set: (value: number) => (height = value) };
  jest.spyOn(Reanimated, 'useSharedValue').mockReturnValue(sharedValue as never);
});

it.each([
  ['onMove', 60, 0],
  ['onMove', 160, 60],
  ['onInteractive', 200, 100],
  ['onEnd', 336, 236],
] as const)('after %s at %d dp, is %d dp high', (eventName, height, expectedHeight) => {
  render(<SpacerAboveTabBar />);
  const handlers = jest.mocked(useKeyboardHandler).mock.lastCall?.[0];

  handlers?.[eventName]?.({ height, progress: 1, duration: 250, target: 1 });
  screen.rerender(<SpacerAboveTabBar />);

  expect(screen.root).toHaveStyle({ height: expectedHeight });
});
