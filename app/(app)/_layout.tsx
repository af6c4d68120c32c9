import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useOptionalCurrentWorkspace } from '@/src/features/workspaces/hooks/useWorkspaces';
import { SessionProviders } from '@/src/providers/SessionProviders';

export default function SignedInLayout(): ReactNode {
  return (
    <SessionProviders>
      <SignedInStack />
    </SessionProviders>
  );
}

// No screen is a native modal, which on iOS would cover sheets, toasts and the app lock.
function SignedInStack(): ReactNode {
  const hasWorkspace = useOptionalCurrentWorkspace() !== null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" options={{ animation: 'fade' }} />
      <Stack.Protected guard={hasWorkspace}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="requests/[requestId]" />
        <Stack.Screen name="documents/[documentId]" />
        <Stack.Screen name="capture" options={{ animation: 'slide_from_bottom' }} />
      </Stack.Protected>
    </Stack>
  );
}
