import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/src/device/services';
import { useSession } from '@/src/features/auth/hooks/useSession';
import { AppLockContext } from '@/src/features/settings/hooks/useAppLock';
import { createAppLockStore } from '@/src/features/settings/stores/app-lock-store';
import { suppressToasts } from '@/src/shared/feedback/toast';
import { useAppStateChange } from '@/src/shared/hooks/useAppStateChange';
import { IsAppLockedContext } from '@/src/shared/hooks/useIsAppLocked';

import { LockScreen } from './LockScreen';

/** Hides its children while the app is locked. They stay mounted, so no work is lost. */
export function AppLockGate({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const session = useSession();
  const [store] = useState(() => createAppLockStore(session.userData.storage, services));
  const state = useStore(store);
  const { status, isEnabled } = state;
  const isContentHidden = status === 'covered' || status === 'locked';

  useEffect(() => {
    void store.getState().restoreLock(session);
  }, [store, session]);

  useEffect(() => {
    if (!isEnabled) return;
    void services.systemUi.setAppSwitcherProtection(true);
    return () => void services.systemUi.setAppSwitcherProtection(false);
  }, [services, isEnabled]);

  useEffect(() => {
    // Toasts are drawn above this gate, and can quote a message.
    if (isContentHidden) return suppressToasts();
  }, [isContentHidden]);

  useAppStateChange(state.handleAppStateChange);

  if (status === 'restoring') return null;
  return (
    <AppLockContext value={state}>
      <View
        aria-hidden={isContentHidden}
        collapsable={false}
        style={[styles.content, isContentHidden && styles.hiddenContent]}
      >
        <IsAppLockedContext value={isContentHidden}>{children}</IsAppLockedContext>
      </View>
      {status === 'locked' && <LockScreen />}
    </AppLockContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would discard the native views, and their scroll positions with them.
  hiddenContent: { opacity: 0, pointerEvents: 'none' },
});
