import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClient } from '@/src/api/api-client';
import type { Services } from '@/src/device/services';
import {
  createCredentialStorage,
  type Credentials,
} from '@/src/features/auth/lib/credential-storage';
import { openUserData, registerAccount, type UserData } from '@/src/features/auth/lib/user-data';
import type { Language } from '@/src/i18n/languages';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';

export interface Session extends Credentials {
  api: ApiClient;
  userData: UserData;
  /** False when the user has just entered a code. */
  isRestored: boolean;
}

type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';

export interface AuthState {
  isRestoring: boolean;
  session: Session | null;
  /** The last code that was requested. */
  codeRequest: { email: string; requestedAtMs: number } | null;
  restoreSession: () => Promise<void>;
  requestCode: (email: string, locale: Language) => Promise<void>;
  /** Continues with a code that was requested earlier, for example before a restart. */
  resumeCodeRequest: (email: string) => void;
  verifyCode: (email: string, code: string, locale: Language) => Promise<void>;
  /** Keeps the user's unsent work for their next sign-in. Works without a network. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server and, once that is confirmed, its data on the phone. */
  deleteAccount: () => Promise<void>;
}

export function createAuthStore(
  services: Services,
  appStorage: KeyValueStorage,
): StoreApi<AuthState> {
  const { apiUrl, filePicker, fileSharing, fileStorage, notifier, secureStorage } = services;
  const anonymousApi = createApiClient(apiUrl);
  const credentialStorage = createCredentialStorage(appStorage, secureStorage);
  // A restore must not read credentials that a sign-out or sign-in is still changing.
  const runExclusively = pLimit(1);

  return createStore<AuthState>((set, get) => {
    function startSession(credentials: Credentials, isRestored: boolean): void {
      const session: Session = {
        ...credentials,
        api: createApiClient(apiUrl, credentials.token),
        userData: openUserData(credentials.userId, appStorage, fileStorage),
        isRestored,
      };
      session.api.subscribeToErrors((error) => {
        if (error.status !== 401) return;
        void endSession(session, error.code === 'account_deleted' ? error.code : 'expired');
      });
      set({ session, codeRequest: null });
    }

    async function endSession(session: Session, reason: SessionEndReason): Promise<void> {
      // A late response of an earlier session must not end the current one.
      const isCurrentSession = get().session === session;
      if (isCurrentSession) set({ session: null });

      await runExclusively(async () => {
        // The token goes last: after an interruption, its next 401 repeats the deletion.
        if (reason === 'account_deleted') await session.userData.deleteUserData();
        if (!isCurrentSession) return;
        await Promise.allSettled([
          credentialStorage.removeCredentials(),
          fileStorage.clearCache(),
          notifier.clearNotifications(),
        ]);
        // A share or photo that launched the app into an expired session waits for the sign-in.
        if (reason === 'expired') return;
        fileSharing.clearIncomingFiles();
        filePicker.deletePendingPhotos(filePicker.getPendingPhotos());
      });
    }

    return {
      isRestoring: true,
      session: null,
      codeRequest: null,

      restoreSession: () =>
        runExclusively(async () => {
          if (get().session) return;
          // An unreadable keychain shows Sign-in and removes nothing, so a later restore succeeds.
          const credentials = await credentialStorage.readCredentials().catch(() => null);
          if (credentials) startSession(credentials, true);
          set({ isRestoring: false });
        }),

      requestCode: async (email, locale) => {
        await anonymousApi.post('/auth/code', { body: { email, locale } });
        set({ codeRequest: { email, requestedAtMs: Date.now() } });
      },

      resumeCodeRequest: (email) => set({ codeRequest: { email, requestedAtMs: 0 } }),

      verifyCode: async (email, code, locale) => {
        const { token, user } = await anonymousApi.post('/auth/verify', {
          body: { email, code, locale },
        });
        const credentials = { userId: user.id, email, token };
        await runExclusively(async () => {
          await registerAccount(credentials, appStorage, fileStorage);
          await credentialStorage.writeCredentials(credentials);
          startSession(credentials, false);
        });
      },

      signOut: async () => {
        const { session } = get();
        if (!session) return;
        // Without a network the token is only removed from the phone, and expires on the server.
        await Promise.allSettled([
          session.api.delete('/auth/session'),
          endSession(session, 'signed_out'),
        ]);
      },

      deleteAccount: async () => {
        const { session } = get();
        if (!session) return;
        await session.api.delete('/me');
        await endSession(session, 'account_deleted');
      },
    };
  });
}
