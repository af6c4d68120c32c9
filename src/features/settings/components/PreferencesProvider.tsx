import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/src/device/services';
import { PreferencesContext } from '@/src/features/settings/hooks/usePreferences';
import { createPreferencesStore } from '@/src/features/settings/stores/preferences-store';
import { useAppStateChange } from '@/src/shared/hooks/useAppStateChange';
import { ThemeProvider } from '@/src/theme/ThemeProvider';

/** Renders its children once the stored language and appearance are in effect. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { systemUi } = useServices();
  const phoneColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [store] = useState(() => createPreferencesStore(AsyncStorage, systemUi));
  const state = useStore(store);
  const { appearance } = state.preferences;

  useEffect(() => {
    void store.getState().restorePreferences();
  }, [store]);

  useAppStateChange(state.applyLanguage);

  if (!state.isRestored) return null;
  return (
    <PreferencesContext value={state}>
      <ThemeProvider colorScheme={appearance === 'system' ? phoneColorScheme : appearance}>
        {children}
      </ThemeProvider>
    </PreferencesContext>
  );
}
