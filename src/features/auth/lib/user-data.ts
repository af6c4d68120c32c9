import { z } from 'zod/v3';

import type { FileStorage } from '@/src/device/file-storage';
import { createPrefixedStorage, type KeyValueStorage } from '@/src/shared/lib/key-value-storage';
import { createRecordTable } from '@/src/shared/lib/record-table';

/** The email address of each user who has data on this phone, by user id. */
const ACCOUNT_FORMAT = { tableName: 'accounts', formatVersion: 1, schema: z.string() };

/** Everything that the phone stores for one user. It survives sign-out. */
export interface UserData {
  storage: KeyValueStorage;
  /** The parent of all the user's files, relative to the document directory. */
  directoryPath: string;
  /** Removes the records and files, and rejects later writes by work that is still in flight. */
  deleteUserData: () => Promise<void>;
}

export function openUserData(
  userId: string,
  appStorage: KeyValueStorage,
  fileStorage: FileStorage,
): UserData {
  const directoryPath = `users/${userId}`;
  const storage = createPrefixedStorage(appStorage, `${directoryPath}/`);
  let isDeleted = false;

  return {
    directoryPath,
    storage: {
      ...storage,
      setItem: async (key, value) => {
        if (isDeleted) throw new Error(`cannot write key ${key}: the user's data was deleted`);
        await storage.setItem(key, value);
      },
    },
    deleteUserData: async () => {
      isDeleted = true;
      const keys = await storage.getAllKeys();
      await Promise.all(keys.map((key) => storage.removeItem(key)));
      await fileStorage.deleteDirectory(directoryPath);
      await createRecordTable(appStorage, ACCOUNT_FORMAT).removeRecord(userId);
    },
  };
}

/**
 * Records the account. An earlier user id with the same address means that its account was deleted
 * while this phone was signed out, so that user's data is deleted now.
 */
export async function registerAccount(
  { userId, email }: { userId: string; email: string },
  appStorage: KeyValueStorage,
  fileStorage: FileStorage,
): Promise<void> {
  const accountTable = createRecordTable(appStorage, ACCOUNT_FORMAT);
  for (const otherUserId of await accountTable.listIds()) {
    if (otherUserId !== userId && (await accountTable.readRecord(otherUserId)) === email) {
      await openUserData(otherUserId, appStorage, fileStorage).deleteUserData();
    }
  }
  await accountTable.writeRecord(userId, email);
}
