import { z } from 'zod/v3';

import type { SecureStorage } from '@/src/device/secure-storage';
import { waitForDelay } from '@/src/shared/lib/delay';
import type { KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createRecordTable } from '@/src/shared/lib/record-table';

const TOKEN_KEY = 'session-token';
const USER_RECORD_ID = 'user';
const TOKEN_READ_ATTEMPT_COUNT = 3;
const TOKEN_READ_DELAY_MS = 300;

export interface Credentials {
  userId: string;
  email: string;
  token: string;
}

interface CredentialStorage {
  readCredentials: () => Promise<Credentials | null>;
  writeCredentials: (credentials: Credentials) => Promise<void>;
  removeCredentials: () => Promise<void>;
}

export function createCredentialStorage(
  appStorage: KeyValueStorage,
  secureStorage: SecureStorage,
): CredentialStorage {
  const sessionTable = createRecordTable(appStorage, {
    tableName: 'session',
    formatVersion: 1,
    schema: z.object({ userId: z.string(), email: z.string() }),
  });

  async function readToken(attemptNumber = 1): Promise<string | null> {
    try {
      return await secureStorage.getItem(TOKEN_KEY);
    } catch (error) {
      if (attemptNumber === TOKEN_READ_ATTEMPT_COUNT) throw error;
      await waitForDelay(TOKEN_READ_DELAY_MS);
      return readToken(attemptNumber + 1);
    }
  }

  return {
    readCredentials: async () => {
      const user = await sessionTable.readRecord(USER_RECORD_ID);
      if (user === null) {
        // The iOS keychain outlives an uninstall, so a token can remain from an earlier install.
        await secureStorage.removeItem(TOKEN_KEY);
        return null;
      }
      const token = await readToken();
      return token === null ? null : { ...user, token };
    },
    writeCredentials: async ({ token, ...user }) => {
      // An interruption must never pair this token with the previous user's record.
      await sessionTable.removeRecord(USER_RECORD_ID);
      await secureStorage.setItem(TOKEN_KEY, token);
      await sessionTable.writeRecord(USER_RECORD_ID, user);
    },
    removeCredentials: async () => {
      // Either removal ends the session, so one is not skipped when the other fails.
      await Promise.allSettled([
        sessionTable.removeRecord(USER_RECORD_ID),
        secureStorage.removeItem(TOKEN_KEY),
      ]);
    },
  };
}
