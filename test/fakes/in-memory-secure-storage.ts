import type { SecureStorage } from '@/src/device/secure-storage';

export class InMemorySecureStorage implements SecureStorage {
  /** The number of reads that will reject, as they do while the phone is locked. */
  failingReadCount = 0;
  readonly items = new Map<string, string>();

  getItem = (key: string): Promise<string | null> => {
    if (this.failingReadCount > 0) {
      this.failingReadCount -= 1;
      return Promise.reject(new Error(`key ${key} is unreadable while the device is locked`));
    }
    return Promise.resolve(this.items.get(key) ?? null);
  };

  setItem = (key: string, value: string): Promise<void> => {
    this.items.set(key, value);
    return Promise.resolve();
  };

  removeItem = (key: string): Promise<void> => {
    this.items.delete(key);
    return Promise.resolve();
  };
}
