import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/src/device/services';
import { AuthStoreContext } from '@/src/features/auth/hooks/useAuth';
import { createAuthStore } from '@/src/features/auth/stores/auth-store';
import { useAppStateChange } from '@/src/shared/hooks/useAppStateChange';

/** Renders its children once it is known whether a user is signed in. */
export function AuthProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAuthStore(services, AsyncStorage));
  const isRestoring = useStore(store, (state) => state.isRestoring);

  useEffect(() => {
    void store.getState().restoreSession();
  }, [store]);

  useAppStateChange((appState) => {
    if (appState === 'active') void store.getState().restoreSession();
  });

  if (isRestoring) return null;
  return <AuthStoreContext value={store}>{children}</AuthStoreContext>;
}
