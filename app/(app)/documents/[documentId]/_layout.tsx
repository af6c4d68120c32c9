import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export default function DocumentLayout(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      <Stack.Screen name="pages" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}
