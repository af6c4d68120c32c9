import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/src/device/services';
import { AppProviders } from '@/src/providers/AppProviders';
import { fontAssets } from '@/src/theme/typography';

const routeContext = require.context('../app', true, /\.tsx?$/);

// The root layout hides it, after the fonts, preferences and session have loaded.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });

  return (
    <AppProviders services={services}>
      {(areFontsLoaded || fontError !== null) && <ExpoRoot context={routeContext} />}
    </AppProviders>
  );
}
