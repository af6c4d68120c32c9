import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext, type Services } from '@/src/device/services';
import { AuthProvider } from '@/src/features/auth/components/AuthProvider';
import { PreferencesProvider } from '@/src/features/settings/components/PreferencesProvider';
import { i18n } from '@/src/i18n/i18n';

/** Provides what lasts for the life of the app, whoever is signed in. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <PreferencesProvider>
              <AuthProvider>{children}</AuthProvider>
            </PreferencesProvider>
          </I18nextProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
