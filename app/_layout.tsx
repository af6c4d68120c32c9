import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { useAuth } from '@/src/features/auth/hooks/useAuth';
import { ToastHost } from '@/src/shared/feedback/ToastHost';
import { useTheme } from '@/src/theme/ThemeProvider';

export { CrashScreen as ErrorBoundary } from '@/src/shared/feedback/CrashScreen';

export default function RootLayout(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const isSignedIn = useAuth((state) => state.session !== null);
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;

  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
