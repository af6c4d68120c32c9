import type { FileStorage } from '@/src/device/file-storage';
import { createPrefixedStorage, type KeyValueStorage } from '@/src/shared/lib/key-value-storage';

/** Everything that the phone stores for one user. It survives sign-out. */
export interface UserData {
  storage: KeyValueStorage;
  /** The parent of all the user's files, relative to the document directory. */
  directoryPath: string;
  /** Removes the records and files, and rejects later writes by work that is still in flight. */
  deleteAll: () => Promise<void>;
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
    deleteAll: async () => {
      isDeleted = true;
      const keys = await storage.getAllKeys();
      await Promise.all(keys.map((key) => storage.removeItem(key)));
      await fileStorage.deleteDirectory(directoryPath);
    },
  };
}
