import type { AppStateStatus } from 'react-native';
import { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/src/device/services';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createRecordTable } from '@/src/shared/lib/record-table';

const RECORD_ID = 'setting';
const BACKGROUND_TIMEOUT_MS = 60_000;
// A camera or picker that is left open must not keep the app unlocked indefinitely.
const SYSTEM_SCREEN_TIMEOUT_MS = 15 * 60_000;

export interface AppLockState {
  /** `covered` hides the content in the background, so that no frame of it precedes the lock. */
  status: 'restoring' | 'unlocked' | 'covered' | 'locked';
  isEnabled: boolean;
  /** A session that was not restored starts unlocked, because its user has just entered a code. */
  restoreLock: (session: { isRestored: boolean }) => Promise<void>;
  handleAppStateChange: (appState: AppStateStatus) => void;
  unlockApp: (promptMessage: string) => Promise<void>;
  /** Enables the lock only after the user has shown that they can pass its prompt. */
  enableLock: (promptMessage: string) => Promise<void>;
  disableLock: () => Promise<void>;
}

export function createAppLockStore(
  userStorage: KeyValueStorage,
  { deviceAuthenticator, systemUi }: Pick<Services, 'deviceAuthenticator' | 'systemUi'>,
): StoreApi<AppLockState> {
  const lockTable = createRecordTable(userStorage, {
    tableName: 'app-lock',
    formatVersion: 1,
    schema: z.object({ isEnabled: z.boolean() }),
  });
  let backgroundPeriod: { startedAtMs: number; timeoutMs: number } | null = null;

  return createStore<AppLockState>((set, get) => {
    function startBackgroundPeriod(): void {
      const isSystemScreenOpen = systemUi.isSystemScreenOpen();
      backgroundPeriod ??= {
        startedAtMs: Date.now(),
        timeoutMs: isSystemScreenOpen ? SYSTEM_SCREEN_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS,
      };
      // Android shows the app behind its prompts and its photo picker.
      if (!isSystemScreenOpen) set({ status: 'covered' });
    }

    function endBackgroundPeriod(): void {
      if (backgroundPeriod === null) return;
      const elapsedMs = Date.now() - backgroundPeriod.startedAtMs;
      // A negative duration means that the clock was set back, so the real one is unknown.
      const isTimedOut = elapsedMs < 0 || elapsedMs >= backgroundPeriod.timeoutMs;
      backgroundPeriod = null;
      set({ status: isTimedOut ? 'locked' : 'unlocked' });
    }

    async function saveSetting(isEnabled: boolean): Promise<void> {
      await lockTable.writeRecord(RECORD_ID, { isEnabled });
      set({ isEnabled });
    }

    return {
      status: 'restoring',
      isEnabled: false,

      restoreLock: async ({ isRestored }) => {
        // An unreadable record may have enabled the lock.
        const record = await lockTable.readRecord(RECORD_ID).catch(() => ({ isEnabled: true }));
        const isEnabled = record?.isEnabled ?? false;
        set({ isEnabled, status: isEnabled && isRestored ? 'locked' : 'unlocked' });
      },

      handleAppStateChange: (appState) => {
        if (!get().isEnabled || get().status === 'locked') return;
        if (appState === 'background') startBackgroundPeriod();
        if (appState === 'active') endBackgroundPeriod();
      },

      unlockApp: async (promptMessage) => {
        // No prompt can succeed without a screen lock, and removing one takes the passcode.
        const hasScreenLock = await deviceAuthenticator.isAvailable();
        if (!hasScreenLock || (await deviceAuthenticator.authenticateUser(promptMessage))) {
          set({ status: 'unlocked' });
        }
      },

      enableLock: async (promptMessage) => {
        if (await deviceAuthenticator.authenticateUser(promptMessage)) await saveSetting(true);
      },

      disableLock: () => saveSetting(false),
    };
  });
}
