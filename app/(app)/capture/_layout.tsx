import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

// On iOS, a swipe-back in this stack or in its parent would take over a drag of the crop frame.
export default function CaptureLayout(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="crop" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack>
    </>
  );
}
