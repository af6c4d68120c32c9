import { Stack, usePathname } from 'expo-router';
import type { ReactNode } from 'react';

export default function DocumentLayout(): ReactNode {
  // The parent stack's swipe-back would compete with panning a zoomed page.
  const isViewerOpen = usePathname().endsWith('/pages');

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !isViewerOpen }} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="index" />
        <Stack.Screen name="pages" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack>
    </>
  );
}
