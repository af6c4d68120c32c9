import { Paths } from 'expo-file-system';

import { StorageFullError } from './file-storage';

// Enough for one rendered page, and for the AsyncStorage write that follows a copy.
const RESERVED_BYTES = 10 * 1024 * 1024;

/** Call it before a write: the native errors for a full disk have no code of their own. */
export function requireDiskSpace(byteCount = 0): void {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const availableBytes = Paths.availableDiskSpace;
  if (availableBytes < requiredBytes) {
    throw new StorageFullError(
      `availableBytes ${availableBytes} is less than requiredBytes ${requiredBytes}`,
    );
  }
}
