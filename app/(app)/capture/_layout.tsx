import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

export default function CaptureLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
