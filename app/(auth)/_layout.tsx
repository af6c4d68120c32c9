import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useAuth } from '@/src/features/auth/hooks/useAuth';

export default function SignedOutLayout(): ReactNode {
  const isCodeRequested = useAuth((state) => state.codeRequest !== null);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="sign-in" />
      <Stack.Protected guard={isCodeRequested}>
        <Stack.Screen name="verify-code" />
      </Stack.Protected>
    </Stack>
  );
}
